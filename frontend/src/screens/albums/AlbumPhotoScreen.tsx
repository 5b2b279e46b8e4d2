import { albumEndpoints } from '@reencuentro/contracts/albums';
import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { RequestError } from '@/api/request-error';
import { PhotoMenu } from '@/components/albums/PhotoMenu';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { QueryView } from '@/components/ui/QueryView';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { albumEntity, photoEntity } from '@/store/albums';
import { getEntity, useCacheStore } from '@/store/cache';
import { useIsOffline } from '@/store/connectivity';

/** The next page loads when at most this many loaded photos remain. */
const PREFETCH_PHOTO_COUNT = 5;

export function AlbumPhotoScreen({ route, navigation }: ScreenProps<'AlbumPhoto'>) {
  const { id, photoId } = route.params;
  const isOffline = useIsOffline();
  const album = useEntityQuery(albumEntity, albumEndpoints.getAlbum, id).data;
  // The list is the grid's own. Loading it again would drop the pages after the first.
  const [isOpenedByLink] = useState(() => !getEntity(photoEntity, photoId));
  const list = usePagedList(
    photoEntity,
    albumEndpoints.listPhotos,
    { params: { id } },
    { isEnabled: isOpenedByLink },
  );
  const photos = useCacheStore(
    useShallow(() =>
      (list.ids ?? []).flatMap((listedId) => getEntity(photoEntity, listedId) ?? []),
    ),
  );

  // `photoId` selects the first photo only; after that it follows the index, also past a deletion.
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const linkedIndex = photos.findIndex((candidate) => candidate.id === photoId);
  if (selectedIndex < 0 && linkedIndex >= 0) setSelectedIndex(linkedIndex);
  const photo = photos[Math.min(selectedIndex, photos.length - 1)];
  useEffect(() => {
    if (photo && photo.id !== photoId) navigation.setParams({ photoId: photo.id });
  }, [navigation, photo, photoId]);

  const needsNextPage =
    list.hasMore && !isOffline && (!photo || photos.length - selectedIndex <= PREFETCH_PHOTO_COUNT);
  // A failed request leaves this true, so the retry waits for the next swipe.
  const isIdle = !list.isFetching || Boolean(list.error);
  const loadNextPage = useEffectEvent(() => void list.loadMore());
  useEffect(() => {
    if (needsNextPage && isIdle) loadNextPage();
  }, [needsNextPage, isIdle, selectedIndex, photos.length]);

  if (photo) {
    return (
      <PhotoViewer
        photos={photos}
        initialIndex={selectedIndex}
        totalCount={list.hasMore ? album?.photoCount : photos.length}
        onIndexChange={setSelectedIndex}
        actions={<PhotoMenu key={photo.id} photo={photo} />}
      />
    );
  }
  const isMissing = list.ids !== undefined && !list.hasMore && !list.isFetching;
  const error = list.error ?? (isMissing ? new RequestError('not_found') : undefined);
  return (
    <Screen title="Foto">
      <ScrollContent>
        <QueryView
          query={{ data: undefined, error, refetch: list.refetch }}
          notFoundTitle="Esta foto ya no está disponible"
        />
      </ScrollContent>
    </Screen>
  );
}
