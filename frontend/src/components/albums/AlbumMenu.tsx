import { useNavigation } from '@react-navigation/native';

import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useGoBack } from '@/navigation/useGoBack';
import { discardAlbumUpload } from '@/store/album-uploads';
import { deleteAlbum } from '@/store/albums';

export function AlbumMenu({ albumId }: { albumId: string }) {
  const navigation = useNavigation();
  const goBack = useGoBack();

  async function handleDelete() {
    await deleteAlbum(albumId);
    discardAlbumUpload(albumId);
    goBack();
  }

  return (
    <OverflowMenu
      label="Opciones del álbum"
      items={[
        {
          icon: 'pencil',
          label: 'Editar álbum',
          onPress: () => navigation.navigate('AlbumForm', { id: albumId }),
        },
        {
          icon: 'trash',
          label: 'Eliminar álbum',
          isDestructive: true,
          confirmation: {
            title: '¿Eliminar este álbum?',
            message: 'Todas sus fotos se borrarán para siempre.',
            confirmLabel: 'Eliminar',
          },
          onPress: handleDelete,
        },
      ]}
    />
  );
}
