import { useNextEventChip } from '@/components/events/useNextEventChip';
import { useNextMatchChip } from '@/components/tournaments/useNextMatchChip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** The next event and the next match, under the wall's title. */
export function UpcomingChips() {
  const chips = [useNextEventChip(), useNextMatchChip()].filter((chip) => chip !== undefined);
  if (chips.length === 0) return <Text variant="subtitle">Tu comunidad de exalumnos</Text>;
  return (
    <>
      <Text variant="subtitle">Lo que viene en tu comunidad</Text>
      <Row canWrap>
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </Row>
    </>
  );
}
