import type { TargetType } from '@reencuentro/contracts/moderation';
import type { MemberSummary } from '@reencuentro/contracts/users';
import { type ReactNode, useState } from 'react';

import type { MenuItem } from '@/components/ui/OverflowMenu';
import { useIsAdmin, useIsCurrentUser } from '@/store/session';

const importActions = () => import('@/screens/moderation');

/**
 * The report, hide and block entries of an item's overflow menu. The caller renders `reportSheet`.
 * `onRemoved` runs after a hide or a block has taken the item out of view.
 */
export function useModerationMenu(
  targetType: TargetType,
  { id: targetId, author }: { id: string; author?: MemberSummary },
  onRemoved?: () => void,
): { menuItems: (MenuItem | false)[]; reportSheet: ReactNode } {
  const isAdmin = useIsAdmin();
  const isOwnItem = useIsCurrentUser(author?.id ?? '');
  const [reportSheet, setReportSheet] = useState<ReactNode>();
  if (isOwnItem) return { menuItems: [], reportSheet };

  async function openReportSheet() {
    const { ReportSheet } = await importActions();
    setReportSheet(
      <ReportSheet target={{ targetType, targetId }} onClose={() => setReportSheet(null)} />,
    );
  }

  return {
    reportSheet,
    menuItems: [
      isAdmin && targetType !== 'user'
        ? {
            icon: 'eye-closed',
            label: 'Ocultar a la comunidad',
            isDestructive: true,
            confirmation: {
              title: '¿Ocultar este contenido?',
              message: 'Nadie lo verá. Puedes restaurarlo desde Reportes.',
              confirmLabel: 'Ocultar',
            },
            onPress: async () =>
              (await importActions()).hideContent({ targetType, targetId }).then(onRemoved),
          }
        : { icon: 'report', label: 'Reportar', onPress: openReportSheet },
      !isAdmin &&
        author?.role === 'member' && {
          icon: 'blocked',
          label: `Bloquear a ${author.fullName}`,
          isDestructive: true,
          confirmation: {
            title: `¿Bloquear a ${author.fullName}?`,
            message:
              'No verás su perfil ni lo que publica, y esa persona tampoco verá lo tuyo. Si tienen una conexión, se eliminará. No le avisaremos.',
            confirmLabel: 'Bloquear',
          },
          onPress: async () => (await importActions()).blockMember(author.id).then(onRemoved),
        },
    ],
  };
}
