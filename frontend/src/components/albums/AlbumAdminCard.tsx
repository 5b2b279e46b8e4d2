import type { Album } from '@reencuentro/contracts/albums';

import { pickMedia } from '@/components/media/pick-media';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { Text } from '@/components/ui/Text';
import { startAlbumUpload, useAlbumUpload } from '@/store/album-uploads';
import { publishAlbum } from '@/store/albums';
import { showToast } from '@/utils/toast';

import { UploadProgress } from './UploadProgress';

async function confirmPublication({ id, isDraft }: Album) {
  const isConfirmed = await requestConfirmation({
    title: isDraft ? '¿Publicar este álbum?' : '¿Avisar de las fotos nuevas?',
    message: 'Toda la comunidad recibirá una notificación.',
    confirmLabel: isDraft ? 'Publicar' : 'Avisar',
    isDestructive: false,
  });
  if (!isConfirmed) return;
  await publishAlbum(id);
  showToast(isDraft ? 'Álbum publicado.' : 'Avisamos a la comunidad.');
}

/** Adding photos and publishing, for administrators. */
export function AlbumAdminCard({ album }: { album: Album }) {
  const upload = useAlbumUpload(album.id);
  if (upload) {
    return (
      <Card>
        <UploadProgress albumId={album.id} upload={upload} />
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="caption" color="secondaryText">
        {album.isDraft && 'Solo la administración ve este álbum hasta que lo publiques. '}
        Abre una foto para escribir su pie, usarla de portada o eliminarla.
      </Text>
      <ButtonRow
        buttons={[
          {
            label: 'Agregar fotos',
            variant: album.photoCount > 0 ? 'outline' : 'primary',
            requiresNetwork: true,
            onPress: async () => startAlbumUpload(album, await pickMedia('photo')),
          },
          album.hasUnannouncedPhotos && {
            label: album.isDraft ? 'Publicar álbum' : 'Avisar de las fotos nuevas',
            requiresNetwork: true,
            onPress: () => confirmPublication(album),
          },
        ]}
      />
    </Card>
  );
}
