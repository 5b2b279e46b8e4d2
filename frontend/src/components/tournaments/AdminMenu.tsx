import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useIsAdmin } from '@/store/session';
import { showToast } from '@/utils/toast';

interface AdminMenuProps {
  noun: 'torneo' | 'equipo' | 'partido';
  /** What a deletion takes with it. */
  deletionWarning: string;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}

/** Edits or deletes a tournament, a team or a match; members see nothing. */
export function AdminMenu({ noun, deletionWarning, onEdit, onDelete }: AdminMenuProps) {
  if (!useIsAdmin()) return null;

  async function deleteItem() {
    await onDelete();
    showToast(`Se eliminó el ${noun}`);
  }

  return (
    <OverflowMenu
      label={`Opciones del ${noun}`}
      isInCard={noun !== 'torneo'}
      items={[
        { icon: 'pencil', label: `Editar ${noun}`, onPress: onEdit },
        {
          icon: 'trash',
          label: `Eliminar ${noun}`,
          isDestructive: true,
          confirmation: {
            title: `¿Eliminar este ${noun}?`,
            message: deletionWarning,
            confirmLabel: 'Eliminar',
          },
          onPress: deleteItem,
        },
      ]}
    />
  );
}
