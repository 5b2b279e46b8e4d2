import type { RecordValues } from '@reencuentro/contracts/student-records';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatGradYear, joinDetails } from '@/utils/text';

export function RecordSummary({ record }: { record: RecordValues }) {
  return (
    <Column>
      <Text weight="medium">{record.fullName}</Text>
      <Text variant="caption" color="secondaryText">
        {joinDetails(formatGradYear(record), record.studentId && `N.º\u00a0${record.studentId}`)}
      </Text>
      {record.email !== null && (
        <Text variant="caption" color="secondaryText">
          {record.email}
        </Text>
      )}
    </Column>
  );
}
