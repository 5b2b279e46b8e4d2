import type { Guest } from '@reencuentro/contracts/check-ins';
import { StyleSheet } from 'react-native';

import { MemberHeadline } from '@/components/members/MemberHeadline';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { formatDate } from '@/utils/dates';
import { formatGradYear } from '@/utils/text';

import type { CheckInController } from './useCheckInController';

const styles = StyleSheet.create({
  headline: { flexGrow: 100, flexShrink: 1, flexBasis: 260 },
  actions: { flexGrow: 1, flexShrink: 1 },
});

export function GuestHeadline({
  guest: { member, memberNumber },
  avatarSize,
}: {
  guest: Guest;
  avatarSize?: number;
}) {
  return (
    <MemberHeadline
      member={member}
      details={[formatGradYear(member), memberNumber && `N.º ${memberNumber}`]}
      avatarSize={avatarSize}
      linksToProfile={false}
    />
  );
}

function getStatusChip({ checkedInAt, isSuspended, answer }: Guest): ChipProps {
  if (checkedInAt)
    return {
      label: `Ingresó ${formatDate(checkedInAt, 'HH:mm')}`,
      tone: 'positive',
      icon: 'check',
    };
  if (isSuspended) return { label: 'Cuenta suspendida', tone: 'danger' };
  if (answer === 'going') return { label: 'Confirmó' };
  if (answer === 'maybe') return { label: 'Tal vez', tone: 'warning' };
  return { label: 'No confirmó', tone: 'warning' };
}

export function GuestCard({ guest, controller }: { guest: Guest; controller: CheckInController }) {
  const action = guest.checkedInAt
    ? ({
        label: 'Deshacer',
        variant: 'outline',
        onPress: () => controller.undoEntry(guest),
      } as const)
    : {
        label: 'Registrar',
        isDisabled: guest.isSuspended,
        onPress: () => controller.submitGuest(guest),
      };
  return (
    <Card>
      <Row gap={4} canWrap>
        <Row style={styles.headline}>
          <GuestHeadline guest={guest} />
        </Row>
        <Row justify="space-between" canWrap style={styles.actions}>
          <Chip {...getStatusChip(guest)} />
          <Button
            {...action}
            accessibilityLabel={`${action.label} ingreso de ${guest.member.fullName}`}
            size="small"
            requiresNetwork
          />
        </Row>
      </Row>
    </Card>
  );
}
