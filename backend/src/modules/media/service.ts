import type { Media, MediaKind } from '@reencuentro/contracts/media';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { DB } from '#adapters/database/schema.generated';
import type { ViewerContext } from '#context';
import { createFieldError } from '#http/api-error';

import { type SigningContext, signMediaUrl } from './signed-urls';

export type MediaRow = Omit<Media, 'url'>;

export const mediaColumns = [
  'media.key',
  'media.width',
  'media.height',
  'media.thumbhash',
] as const;

/** The media that `keyColumn` names, as one JSON column. */
export function selectMedia(keyColumn: string): RawBuilder<MediaRow | null> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('media')
      .select(mediaColumns)
      .where('media.key', '=', sql.ref<string>(keyColumn)),
  );
}

/** Completes a media row with a `url` signed for the viewer. */
export function addMediaUrl(context: SigningContext, row: MediaRow): Media {
  return { url: signMediaUrl(context, row.key), ...row };
}

interface Attachment {
  /** The row that shows the files. Its table needs the `propagate_target_change` trigger. */
  targetId: string;
  /** The request field that holds the keys. */
  fieldName: string;
  /** The school's files stay when their uploader is suspended or leaves. */
  belongsToSchool?: boolean;
  allowsVideo?: boolean;
}

/** Binds the viewer's unattached uploads to a row, in the caller's transaction. Keeps the order of `keys`. */
export async function attachMedia(
  { database, viewer }: ViewerContext,
  keys: string[],
  { targetId, fieldName, belongsToSchool, allowsVideo }: Attachment,
): Promise<(MediaRow & { kind: MediaKind })[]> {
  if (keys.length === 0) return [];
  const allowedKinds: MediaKind[] = allowsVideo ? ['photo', 'video'] : ['photo'];
  const rows = await database
    .updateTable('media')
    .set({ targetId, ownerId: belongsToSchool ? null : viewer.id })
    .where('key', 'in', keys)
    .where('ownerId', '=', viewer.id)
    .where('targetId', 'is', null)
    .where('byteCounts', 'is not', null)
    .where('kind', 'in', allowedKinds)
    .returning([...mediaColumns, 'kind'])
    .execute();
  if (rows.length !== keys.length) {
    const problem = `must name distinct, unattached ${allowedKinds.join(' or ')} uploads of the caller`;
    throw createFieldError('media_unavailable', fieldName, problem);
  }
  return rows.sort((left, right) => keys.indexOf(left.key) - keys.indexOf(right.key));
}

/**
 * For a row with one image, such as an avatar or a cover: attaches `newKey` and deletes the previous
 * file. A `newKey` of null removes the image; undefined keeps it.
 */
export async function replaceMedia(
  context: ViewerContext,
  currentKey: string | null,
  newKey: string | null | undefined,
  attachment: Attachment,
): Promise<void> {
  if (newKey === undefined || newKey === currentKey) return;
  if (newKey) await attachMedia(context, [newKey], attachment);
  if (currentKey)
    await context.database.deleteFrom('media').where('key', '=', currentKey).execute();
}
