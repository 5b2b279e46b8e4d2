import type { Member } from '@reencuentro/contracts/members';

import { ConnectionActions, ConnectionButton } from '@/components/connections/ConnectionButton';
import { Card } from '@/components/ui/Card';
import { useIsCurrentUser } from '@/store/session';
import { joinDetails } from '@/utils/text';

import { HeadlineRow } from './HeadlineRow';

/** The names by which classmates may remember the member. */
export function formatOtherNames({ nickname, nameAtSchool }: Member): string {
  return joinDetails(nickname && `«${nickname}»`, nameAtSchool && `En el colegio: ${nameAtSchool}`);
}

export function MemberCard({ member, canDecline }: { member: Member; canDecline?: boolean }) {
  const isCurrentUser = useIsCurrentUser(member.id);
  const hasActionRow = canDecline && member.connectionState === 'received';
  return (
    <Card role="article" aria-label={member.fullName}>
      <HeadlineRow
        member={member}
        details={[
          formatOtherNames(member),
          joinDetails(member.gradYear, member.career),
          joinDetails(member.company, member.city),
        ]}
      >
        {!isCurrentUser && !hasActionRow && <ConnectionButton member={member} />}
      </HeadlineRow>
      {hasActionRow && <ConnectionActions member={member} />}
    </Card>
  );
}

export function renderMemberCard(member: Member) {
  return <MemberCard member={member} />;
}
