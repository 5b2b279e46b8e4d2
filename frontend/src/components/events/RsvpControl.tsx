import { countFreeSeats, type RsvpAnswer, type SchoolEvent } from '@reencuentro/contracts/events';

import { eventErrorMessages } from '@/api/error-messages/events';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/store/connectivity';
import { saveRsvp } from '@/store/events';

const answerOptions: Option<RsvpAnswer>[] = [
  { value: 'going', label: 'Asistiré' },
  { value: 'maybe', label: 'Tal vez' },
  { value: 'no', label: 'No iré' },
];

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: metrics.inputHeight,
    paddingHorizontal: 8,
    borderRadius: metrics.pillRadius,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45, borderColor: colors.secondaryText },
}));

export function RsvpControl({ event }: { event: SchoolEvent }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [sendAnswer, isSending] = useAction((answer: RsvpAnswer) => saveRsvp(event.id, answer));
  const lacksSeat = countFreeSeats(event) === 0 && event.answer !== 'going';

  function getHint(): string {
    if (isOffline) return 'Necesitas conexión para responder.';
    if (lacksSeat) return eventErrorMessages.event_full;
    if (event.answer === 'going') return 'Tienes tu lugar. Te avisaremos si algo cambia.';
    return 'Puedes cambiar tu respuesta cuando quieras.';
  }

  return (
    <Card title="¿Vas a ir?">
      <Row role="radiogroup" aria-label="Tu respuesta" aria-busy={isSending} canWrap>
        {answerOptions.map(({ value, label }) => {
          const isSelected = value === event.answer;
          const isDisabled = isOffline || (value === 'going' && lacksSeat);
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled || isSending}
              onPress={() => sendAnswer(value)}
              style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
            >
              <Text weight="semibold" align="center" color={isSelected ? 'onPrimary' : 'text'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" color="secondaryText" aria-live="polite">
        {getHint()}
      </Text>
    </Card>
  );
}
