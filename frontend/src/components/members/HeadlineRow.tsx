import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';

import { MemberHeadline } from './MemberHeadline';

const styles = StyleSheet.create({ headline: { flexGrow: 1, flexShrink: 1, flexBasis: 180 } });

/** A headline beside a button or a chip, which moves below it on a narrow screen. */
export function HeadlineRow({
  children,
  ...headlineProps
}: PropsWithChildren<ComponentProps<typeof MemberHeadline>>) {
  return (
    <Row canWrap justify="flex-end" gap={6}>
      <Row style={styles.headline}>
        <MemberHeadline {...headlineProps} />
      </Row>
      {children}
    </Row>
  );
}
