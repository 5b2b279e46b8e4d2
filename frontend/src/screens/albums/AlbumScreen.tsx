import { albumEndpoints, type Photo } from '@reencuentro/contracts/albums';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import { AlbumAdminCard } from '@/components/albums/AlbumAdminCard';
import { AlbumMenu } from '@/components/albums/AlbumMenu';
import { PhotoTile } from '@/components/albums/PhotoTile';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { LargeTitle } from '@/components/layout/TabHeader';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { albumEntity, photoEntity } from '@/store/albums';
import { useIsAdmin } from '@/store/session';
import { shareLink } from '@/utils/share';
import { formatCount, joinDetails } from '@/utils/text';

function renderPhoto(photo: Photo, index: number) {
  return <PhotoTile photo={photo} index={index} />;
}

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const { id } = route.params;
  const isAdmin = useIsAdmin();
  const albumQuery = useEntityQuery(albumEntity, albumEndpoints.getAlbum, id);
  const photos = usePagedList(photoEntity, albumEndpoints.listPhotos, { params: { id } });
  const album = albumQuery.data;

  const actions = album && (
    <>
      <IconButton
        icon="share"
        label="Compartir álbum"
        onPress={() =>
          shareLink(joinDetails(album.title, album.year), buildPath(linkPaths.album, { id }))
        }
      />
      {isAdmin && <AlbumMenu albumId={id} />}
    </>
  );

  return (
    <Screen title="Álbum" actions={actions}>
      {album ? (
        <PagedList
          list={photos}
          renderItem={renderPhoto}
          columnCount={3}
          gap={6}
          emptyState={{
            icon: 'image',
            title: 'Este álbum aún no tiene fotos',
            message: 'Aparecerán aquí cuando terminen de subirse.',
          }}
          header={
            <>
              <LargeTitle title={album.title}>
                <Row canWrap>
                  <Chip label={String(album.year)} tone="raised" />
                  <Chip label={formatCount(album.photoCount, 'foto')} tone="raised" />
                  {album.isDraft && <Chip label="Borrador" tone="warning" />}
                </Row>
              </LargeTitle>
              {isAdmin && <AlbumAdminCard album={album} />}
            </>
          }
        />
      ) : (
        <ScrollContent>
          <QueryView query={albumQuery} notFoundTitle="Este álbum ya no está disponible" />
        </ScrollContent>
      )}
    </Screen>
  );
}
