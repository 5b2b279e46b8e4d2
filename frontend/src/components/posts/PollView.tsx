import type { Poll } from '@reencuentro/contracts/polls';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/store/connectivity';
import { voteInPoll } from '@/store/posts';
import { formatDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  option: { borderRadius: 14, overflow: 'hidden', backgroundColor: colors.inputBackground },
  resultBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.primaryContainer,
  },
  content: { minHeight: metrics.touchTarget, paddingHorizontal: 14, paddingVertical: 8 },
  label: { flex: 1 },
}));

export function PollView({
  postId,
  poll: { options, closesAt, isClosed, votedOptionId },
}: {
  postId: string;
  poll: Poll;
}) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [castVote, isVoting] = useAction((optionId: string) => voteInPoll(postId, optionId));
  const totalVoteCount = options.reduce((sum, { voteCount }) => sum + (voteCount ?? 0), 0);
  const hasResults = options.some(({ voteCount }) => voteCount !== null);

  return (
    <Column gap={8}>
      <Column role="radiogroup" aria-label="Encuesta" aria-busy={isVoting} gap={8}>
        {options.map(({ id, label, voteCount }) => {
          const percent = Math.round((100 * (voteCount ?? 0)) / Math.max(totalVoteCount, 1));
          const isVoted = id === votedOptionId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isVoted}
              disabled={isOffline}
              onPress={() => castVote(id)}
              style={styles.option}
            >
              <View style={[styles.resultBar, { width: `${percent}%` }]} />
              <Row style={styles.content}>
                <Text weight={isVoted ? 'semibold' : 'regular'} style={styles.label}>
                  {label}
                </Text>
                {isVoted && <Icon name="check-circle-fill" size={16} color="primaryText" />}
                {hasResults ? (
                  <Text weight="semibold">{`${percent} %`}</Text>
                ) : (
                  <Icon name="circle" size={16} color="secondaryText" />
                )}
              </Row>
            </Touchable>
          );
        })}
      </Column>
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          hasResults ? formatCount(totalVoteCount, 'voto') : 'Vota para ver los resultados',
          isClosed ? 'Encuesta cerrada' : `Cierra el ${formatDate(closesAt, 'd MMM, HH:mm')}`,
        )}
      </Text>
    </Column>
  );
}
