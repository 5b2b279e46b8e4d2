import { postEndpoints } from '@reencuentro/contracts/posts';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { QueryView } from '@/components/ui/QueryView';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { postEntity } from '@/store/posts';

export function PostPhotosScreen({ route }: ScreenProps<'PostPhotos'>) {
  const { id, photoKey } = route.params;
  const query = useEntityQuery(postEntity, postEndpoints.getPost, id);
  const photos = query.data?.media;
  if (photos)
    return (
      <PhotoViewer photos={photos} initialIndex={photos.findIndex(({ key }) => key === photoKey)} />
    );
  return (
    <Screen title="Fotos">
      <ScrollContent>
        <QueryView query={query} notFoundTitle="Esta publicación ya no está disponible" />
      </ScrollContent>
    </Screen>
  );
}
