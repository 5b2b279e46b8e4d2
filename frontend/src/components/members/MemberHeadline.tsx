import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { MemberSummary } from '@reencuentro/contracts/users';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { openPath } from '@/navigation/open-path';

interface MemberHeadlineProps {
  member: MemberSummary;
  /** Secondary lines; empty ones are left out. */
  details: (string | null)[];
  avatarSize?: number;
  /** Defaults to true. */
  linksToProfile?: boolean;
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: metrics.touchTarget,
    borderRadius: 8,
  },
  badgeLabel: { flexShrink: 1 },
});

function openProfile(id: string): void {
  openPath(buildPath(linkPaths.member, { id }));
}

function OfficeBadge() {
  return (
    <Row gap={4}>
      <Icon name="verified" size={13} color="primaryText" />
      <Text variant="caption" weight="medium" color="primaryText" style={styles.badgeLabel}>
        Oficina de exalumnos
      </Text>
    </Row>
  );
}

/** A member's avatar and name, as every list and card shows them. */
export function MemberHeadline({
  member,
  details,
  avatarSize,
  linksToProfile = true,
}: MemberHeadlineProps) {
  const content = (
    <>
      <Avatar member={member} size={avatarSize} />
      <Column isFlexible>
        <Text weight="semibold">{member.fullName}</Text>
        {member.role === 'admin' && <OfficeBadge />}
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" color="secondaryText" numberOfLines={2}>
            {detail}
          </Text>
        ))}
      </Column>
    </>
  );
  if (!linksToProfile) return <View style={styles.headline}>{content}</View>;
  return (
    <Touchable onPress={() => openProfile(member.id)} style={styles.headline}>
      {content}
    </Touchable>
  );
}
