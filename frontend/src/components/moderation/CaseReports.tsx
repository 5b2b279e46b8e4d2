import type { ModerationCase } from '@reencuentro/contracts/moderation';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';
import { formatRelativeTime } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  panel: { padding: 12, borderRadius: 14, backgroundColor: colors.inputBackground },
}));

export function CaseReports({ moderationCase }: { moderationCase: ModerationCase }) {
  const styles = useStyles();
  const { reports, reportCount, status } = moderationCase;
  const omittedCount = reportCount - reports.length;
  if (reportCount === 0 && status !== 'open') return null;
  return (
    <Column gap={10} style={styles.panel}>
      {reportCount === 0 && <Text color="secondaryText">Quien lo reportó eliminó su cuenta.</Text>}
      {reports.map(({ id, reason, reporterName, createdAt }) => (
        <Column key={id}>
          <Text variant="caption" color="secondaryText">
            {joinDetails(`Reporte de ${reporterName}`, formatRelativeTime(createdAt))}
          </Text>
          <Text selectable>{reason}</Text>
        </Column>
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {`Y ${formatCount(omittedCount, 'reporte anterior', 'reportes anteriores')}`}
        </Text>
      )}
    </Column>
  );
}
