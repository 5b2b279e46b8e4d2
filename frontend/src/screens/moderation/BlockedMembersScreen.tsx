import { type BlockedMember, blockEndpoints } from '@reencuentro/contracts/blocks';

import { Screen } from '@/components/layout/Screen';
import { MemberHeadline } from '@/components/members/MemberHeadline';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import { blockedMemberEntity, unblockMember } from '@/store/moderation';
import { formatDate } from '@/utils/dates';
import { formatGradYear } from '@/utils/text';

async function confirmUnblock({ id, fullName }: BlockedMember): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `¿Desbloquear a ${fullName}?`,
    message: 'Podrá ver tu perfil y lo que publicas, y pedirte conectar.',
    confirmLabel: 'Desbloquear',
    isDestructive: false,
  });
  if (isConfirmed) await unblockMember(id);
}

function renderBlockedMember(member: BlockedMember) {
  return (
    <Card gap={6}>
      <MemberHeadline
        member={member}
        details={[formatGradYear(member), `Desde el ${formatDate(member.blockedAt)}`]}
        linksToProfile={false}
      />
      <Button
        label="Desbloquear"
        accessibilityLabel={`Desbloquear a ${member.fullName}`}
        variant="outline"
        size="small"
        requiresNetwork
        onPress={() => confirmUnblock(member)}
      />
    </Card>
  );
}

export function BlockedMembersScreen() {
  const members = usePagedList(blockedMemberEntity, blockEndpoints.listBlockedMembers, {});
  return (
    <Screen title="Personas bloqueadas">
      <PagedList
        list={members}
        renderItem={renderBlockedMember}
        gap={12}
        emptyState={{
          icon: 'blocked',
          title: 'No has bloqueado a nadie',
          message:
            'Puedes bloquear a una persona desde el menú de su perfil o de sus publicaciones.',
        }}
      />
    </Screen>
  );
}
