import { type Album, albumEndpoints } from '@reencuentro/contracts/albums';
import { useState } from 'react';

import { AlbumCard } from '@/components/albums/AlbumCard';
import { YearFilter } from '@/components/albums/YearFilter';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { useHasShortLines } from '@/components/ui/useHasShortLines';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import { albumEntity } from '@/store/albums';
import { useIsAdmin } from '@/store/session';

function renderAlbum(album: Album) {
  return <AlbumCard album={album} />;
}

export function AlbumsScreen({ navigation }: ScreenProps<'Albums'>) {
  const isAdmin = useIsAdmin();
  const [year, setYear] = useState<number>();
  const albums = usePagedList(
    albumEntity,
    albumEndpoints.listAlbums,
    { query: { year } },
    { isPersistent: year === undefined },
  );
  return (
    <Screen title="Galería">
      <PagedList
        list={albums}
        renderItem={renderAlbum}
        columnCount={useHasShortLines() ? 1 : 2}
        gap={15}
        emptyState={{
          icon: 'image',
          title: year === undefined ? 'Aún no hay álbumes' : `No hay álbumes de ${year}`,
          message: 'Te avisaremos cuando se publique uno.',
        }}
        header={
          <Row justify="space-between" canWrap>
            <YearFilter year={year} onChange={setYear} />
            {isAdmin && (
              <Button
                label="Crear álbum"
                icon="plus"
                size="small"
                onPress={() => navigation.navigate('AlbumForm')}
              />
            )}
          </Row>
        }
      />
    </Screen>
  );
}
