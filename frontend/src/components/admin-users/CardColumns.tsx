import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { metrics } from '@/constants/theme';

import { useColumnCount } from './useColumnCount';

/** Two groups of cards: side by side in a wide window, otherwise one after the other. */
export function CardColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isSideBySide = useColumnCount() === 2;
  return (
    <Row gap={metrics.cardGap} align="stretch" style={!isSideBySide && { flexDirection: 'column' }}>
      <Column isFlexible={isSideBySide} gap={metrics.cardGap}>
        {first}
      </Column>
      <Column isFlexible={isSideBySide} gap={metrics.cardGap}>
        {second}
      </Column>
    </Row>
  );
}
