import type { Album } from '@reencuentro/contracts/albums';
import type { Page } from '@reencuentro/contracts/common';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { ViewerContext } from '#context';
import { requireFound } from '#http/api-error';
import { createChronologicalKeyset, fetchPage, type Keyset, mapPage } from '#http/pagination';
import { addMediaUrl, type MediaRow, selectMedia } from '#modules/media/service';
import { isNotHidden } from '#visibility/predicates';

const latestYearFirst: Keyset<'year' | 'createdAt' | 'id'> = {
  direction: 'desc',
  columns: [
    { column: 'albums.year', field: 'year', type: 'integer' },
    ...createChronologicalKeyset('albums', 'desc').columns,
  ],
};

export function selectNextPosition(albumId: string | Expression<string>): RawBuilder<number> {
  return sql`(select coalesce(max(position) + 1, 0) from photos where album_id = ${albumId})`;
}

function selectVisibleAlbums({ database, viewer }: ViewerContext) {
  const albums = database.selectFrom('albums');
  return viewer.role === 'admin' ? albums : albums.where('albums.isDraft', '=', false);
}

function selectAlbums(context: ViewerContext) {
  const visiblePhotos = sql`photos where album_id = albums.id and ${isNotHidden('photos')}`;
  const coverKey = sql<string | null>`coalesce(
    (select key from ${visiblePhotos} and id = albums.cover_photo_id),
    (select key from ${visiblePhotos} order by position, id limit 1)
  )`;
  return selectVisibleAlbums(context)
    .crossJoinLateral(context.database.selectNoFrom(coverKey.as('key')).as('coverPhoto'))
    .selectAll('albums')
    .select([
      selectMedia('coverPhoto.key').as('cover'),
      selectNextPosition(sql.ref('albums.id')).as('nextPosition'),
      sql<boolean>`exists (select from ${visiblePhotos} and not is_announced)`.as(
        'hasUnannouncedPhotos',
      ),
    ]);
}

function convertToAlbum(
  context: ViewerContext,
  { cover, ...row }: Omit<Album, 'cover' | 'coverKey'> & { cover: MediaRow | null },
): Album {
  return { ...row, coverKey: cover && cover.key, cover: cover && addMediaUrl(context, cover) };
}

export async function getAlbum(context: ViewerContext, albumId: string): Promise<Album> {
  const row = await selectAlbums(context).where('albums.id', '=', albumId).executeTakeFirst();
  return convertToAlbum(context, requireFound(row, 'album', albumId));
}

/** Writes lock the album before its photos, so that they cannot deadlock through `photo_count`. */
export async function lockAlbum({ database }: ViewerContext, albumId: string): Promise<void> {
  const row = await database
    .selectFrom('albums')
    .select('id')
    .where('id', '=', albumId)
    .forUpdate()
    .executeTakeFirst();
  requireFound(row, 'album', albumId);
}

export async function listAlbums(
  context: ViewerContext,
  { year, cursor }: { year?: number; cursor?: string },
): Promise<Page<Album>> {
  const albums = selectAlbums(context);
  const query = year === undefined ? albums : albums.where('albums.year', '=', year);
  return mapPage(await fetchPage(query, latestYearFirst, cursor), (row) =>
    convertToAlbum(context, row),
  );
}

export async function listAlbumYears(context: ViewerContext): Promise<{ years: number[] }> {
  const rows = await selectVisibleAlbums(context)
    .select('year')
    .distinct()
    .orderBy('year', 'desc')
    .execute();
  return { years: rows.map(({ year }) => year) };
}
