import type { MemberSummary } from '@reencuentro/contracts/users';

import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useGoBack } from '@/navigation/useGoBack';

import { useModerationMenu } from './useModerationMenu';

export function ProfileMenu({ member }: { member: MemberSummary }) {
  const moderation = useModerationMenu('user', { id: member.id, author: member }, useGoBack());
  return (
    <>
      <OverflowMenu label="Opciones del perfil" items={moderation.menuItems} />
      {moderation.reportSheet}
    </>
  );
}
