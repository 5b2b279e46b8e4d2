import type { MediaSize } from '@reencuentro/contracts/media';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import type { AppContext } from '#context';
import { requireFound } from '#http/api-error';
import { isMemberVisible, isNotHidden } from '#visibility/predicates';

import { getObjectName, throwStorageError } from './storage';

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
const UNSATISFIABLE_RANGE = -1;

// Administrators also see the media of hidden content and suspended members, in order to moderate.
const selectVisibleMedia = prepareQuery(
  (database, { key, viewerId }: Placeholders<{ key: string; viewerId: string }>) =>
    database
      .selectFrom('media')
      .innerJoin('users as viewer', (join) => join.on('viewer.id', '=', viewerId))
      .leftJoin('users as owner', 'owner.id', 'media.ownerId')
      .select(['media.kind', 'media.byteCounts'])
      .where('media.key', '=', key)
      .where('viewer.status', '=', 'approved')
      .where((eb) =>
        eb.or([
          eb('viewer.role', '=', 'admin'),
          eb.and([
            isNotHidden('media'),
            eb.or([eb('owner.id', 'is', null), isMemberVisible(viewerId, 'owner')]),
          ]),
        ]),
      )
      .$narrowType<{ byteCounts: Record<MediaSize, number> }>(),
);

interface Download {
  key: string;
  size: MediaSize;
  /** The member whose access is checked now, however old the URL is. */
  viewerId: string;
  cacheControl?: string;
}

/** Streams a file, or the one byte range that the request asks for. */
export async function sendMedia(
  { database, mediaStorage }: AppContext,
  reply: FastifyReply,
  {
    key,
    size: requestedSize,
    viewerId,
    cacheControl = `private, max-age=${secondsInHour}`,
  }: Download,
): Promise<FastifyReply> {
  const [row] = await selectVisibleMedia(database, { key, viewerId });
  const { kind, byteCounts } = requireFound(row, 'media', key);
  const size = kind === 'video' ? 'full' : requestedSize;
  const byteCount = byteCounts[size];

  const ranges = parseRange(byteCount, reply.request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE)
    return reply.status(416).header('content-range', `bytes */${byteCount}`).send();
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;

  const stream = await mediaStorage
    .readObject(getObjectName(key, size), range)
    .catch(throwStorageError);
  if (range)
    reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
  return reply
    .type(CONTENT_TYPES[kind])
    .header('content-length', range ? range.end - range.start + 1 : byteCount)
    .header('accept-ranges', 'bytes')
    .header('cache-control', cacheControl)
    .send(stream);
}
