import { useNavigation } from '@react-navigation/native';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { Opportunity } from '@reencuentro/contracts/opportunities';

import { useModerationMenu } from '@/components/moderation/useModerationMenu';
import { IconButton } from '@/components/ui/IconButton';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useGoBack } from '@/navigation/useGoBack';
import { deleteOpportunity } from '@/store/opportunities';
import { shareLink } from '@/utils/share';
import { joinDetails } from '@/utils/text';
import { showToast } from '@/utils/toast';

export function OpportunityActions({
  opportunity,
  onRenew,
}: {
  opportunity: Opportunity;
  onRenew: () => void;
}) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { id, title, organization, city, canEdit, isExpired } = opportunity;
  const moderation = useModerationMenu('opportunity', opportunity, goBack);

  async function deleteAndGoBack() {
    await deleteOpportunity(id);
    showToast('Oportunidad eliminada');
    goBack();
  }

  return (
    <>
      {!isExpired && (
        <IconButton
          icon="share"
          label="Compartir oportunidad"
          onPress={() =>
            shareLink(
              joinDetails(title, organization, city),
              buildPath(linkPaths.opportunity, { id }),
            )
          }
        />
      )}
      <OverflowMenu
        label="Opciones de la oportunidad"
        items={[
          canEdit && {
            icon: 'pencil',
            label: 'Editar',
            onPress: () => navigation.navigate('OpportunityForm', { id }),
          },
          canEdit && { icon: 'sync', label: 'Renovar', onPress: onRenew },
          canEdit && {
            icon: 'trash',
            label: 'Eliminar',
            isDestructive: true,
            confirmation: {
              title: '¿Eliminar esta oportunidad?',
              message: 'Nadie podrá volver a verla.',
              confirmLabel: 'Eliminar',
            },
            onPress: deleteAndGoBack,
          },
          ...moderation.menuItems,
        ]}
      />
      {moderation.reportSheet}
    </>
  );
}
