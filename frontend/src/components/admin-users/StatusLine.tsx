import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const tones = {
  positive: { name: 'check', color: 'primaryText' },
  warning: { name: 'alert', color: 'warning' },
} as const;

export function StatusLine({ tone, text }: { tone: keyof typeof tones; text: string }) {
  return (
    <Row gap={6}>
      <Icon size={14} {...tones[tone]} />
      <Column isFlexible>
        <Text variant="caption" weight="medium" color={tones[tone].color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
