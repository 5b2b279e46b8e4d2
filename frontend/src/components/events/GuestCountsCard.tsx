import { checkInEndpoints } from '@reencuentro/contracts/check-ins';
import type { SchoolEvent } from '@reencuentro/contracts/events';
import type { PropsWithChildren } from 'react';

import { Card } from '@/components/ui/Card';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useQuery } from '@/hooks/useQuery';
import { formatNumber } from '@/utils/text';

function formatOptionalCount(count: number | undefined): string {
  return count === undefined ? '…' : formatNumber(count);
}

export function GuestCountsCard({ event, children }: PropsWithChildren<{ event: SchoolEvent }>) {
  const counts = useQuery(checkInEndpoints.countGuests, { params: { id: event.id } }).data;
  const arrivedFraction = counts?.checkedInCount
    ? counts.checkedInCount / (counts.checkedInCount + counts.expectedCount)
    : 0;
  return (
    <Card title={event.title}>
      <LabeledValues
        entries={{
          Ingresaron: formatOptionalCount(counts?.checkedInCount),
          Faltan: formatOptionalCount(counts?.expectedCount),
          Confirmaron: formatOptionalCount(counts?.goingCount),
          'Tal vez': formatOptionalCount(counts?.maybeCount),
        }}
      />
      <ProgressBar label="Personas que ya ingresaron" fraction={arrivedFraction} />
      {children}
    </Card>
  );
}
