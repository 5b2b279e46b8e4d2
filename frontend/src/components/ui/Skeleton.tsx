import { metrics } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

import { Card } from './Card';
import { Shimmer } from './Shimmer';
import { Column, Row } from './Stack';

export function Skeleton({
  width,
  height = 14,
  radius = height / 2,
}: {
  width: number;
  height?: number;
  radius?: number;
}) {
  const { colors } = useTheme();
  return (
    <Shimmer
      width={width}
      height={height}
      isInteraction={false}
      shimmerColors={[colors.chipBackground, colors.surface, colors.chipBackground]}
      style={{ borderRadius: radius, maxWidth: '100%' }}
    />
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  return (
    <Column role="progressbar" aria-label="Cargando" gap={metrics.cardGap}>
      {Array.from({ length: count }, (_value, index) => (
        <Card key={index}>
          <Row gap={10}>
            <Skeleton width={42} height={42} />
            <Column gap={8}>
              <Skeleton width={150} />
              <Skeleton width={100} height={10} />
            </Column>
          </Row>
          <Skeleton width={420} />
          <Skeleton width={210} />
        </Card>
      ))}
    </Column>
  );
}
