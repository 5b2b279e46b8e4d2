import type { Member } from '@reencuentro/contracts/members';
import { StyleSheet } from 'react-native';

import { ConnectionActions, ConnectionButton } from '@/components/connections/ConnectionButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { useIsCurrentUser } from '@/store/session';
import { joinDetails } from '@/utils/text';

import { MemberHeadline } from './MemberHeadline';

// On a narrow screen the button moves below the headline instead of squeezing it.
const styles = StyleSheet.create({ headline: { flexGrow: 1, flexShrink: 1, flexBasis: 180 } });

/** The names by which classmates may remember the member. */
export function formatOtherNames({ nickname, nameAtSchool }: Member): string {
  return joinDetails(nickname && `«${nickname}»`, nameAtSchool && `En el colegio: ${nameAtSchool}`);
}

export function MemberCard({ member, canDecline }: { member: Member; canDecline?: boolean }) {
  const isCurrentUser = useIsCurrentUser(member.id);
  const hasActionRow = canDecline && member.connectionState === 'received';
  return (
    <Card role="article" aria-label={member.fullName}>
      <Row canWrap justify="flex-end" gap={6}>
        <Row style={styles.headline}>
          <MemberHeadline
            member={member}
            details={[
              formatOtherNames(member),
              joinDetails(member.gradYear, member.career),
              joinDetails(member.company, member.city),
            ]}
          />
        </Row>
        {!isCurrentUser && !hasActionRow && <ConnectionButton member={member} />}
      </Row>
      {hasActionRow && <ConnectionActions member={member} />}
    </Card>
  );
}

export function renderMemberCard(member: Member) {
  return <MemberCard member={member} />;
}
