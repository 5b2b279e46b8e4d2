import { captionSchema, MAX_CAPTION_LENGTH, type Photo } from '@reencuentro/contracts/albums';
import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { useModerationMenu } from '@/components/moderation/useModerationMenu';
import { Dialog } from '@/components/ui/Dialog';
import { type MenuItem, OverflowMenu } from '@/components/ui/OverflowMenu';
import { useApiForm } from '@/hooks/useApiForm';
import { deletePhoto, saveCaption, updateAlbum } from '@/store/albums';
import { useIsAdmin } from '@/store/session';
import { showToast } from '@/utils/toast';

function CaptionDialog({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const form = useApiForm({
    schema: captionSchema,
    defaultValues: { caption: photo.caption },
    onSubmit: (values) => saveCaption(photo.id, values).then(onClose),
  });
  return (
    <Dialog
      title="Editar pie de foto"
      confirmButton={{ label: 'Guardar', isBusy: form.isSubmitting, onPress: form.submitForm }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="caption"
        label="Pie de foto"
        placeholder="Quiénes aparecen, dónde y cuándo"
        multiline
        autoFocus
        maxLength={MAX_CAPTION_LENGTH}
      />
    </Dialog>
  );
}

/** The actions on the photo that is open in the viewer. */
export function PhotoMenu({ photo }: { photo: Photo }) {
  const isAdmin = useIsAdmin();
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const moderation = useModerationMenu('photo', photo);

  async function selectAsCover() {
    await updateAlbum(photo.albumId, { coverKey: photo.key });
    showToast('Portada actualizada.');
  }

  const adminItems: MenuItem[] = [
    { icon: 'pencil', label: 'Editar pie de foto', onPress: () => setIsEditingCaption(true) },
    { icon: 'star', label: 'Usar como portada', onPress: selectAsCover },
    {
      icon: 'trash',
      label: 'Eliminar foto',
      isDestructive: true,
      confirmation: {
        title: '¿Eliminar esta foto?',
        message: 'Se borrará para siempre.',
        confirmLabel: 'Eliminar',
      },
      onPress: () => deletePhoto(photo.id),
    },
  ];

  return (
    <>
      <OverflowMenu
        label="Opciones de la foto"
        items={[...(isAdmin ? adminItems : []), ...moderation.menuItems]}
      />
      {moderation.reportSheet}
      {isEditingCaption && (
        <CaptionDialog photo={photo} onClose={() => setIsEditingCaption(false)} />
      )}
    </>
  );
}
