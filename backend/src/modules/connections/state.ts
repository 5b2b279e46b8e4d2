import { CONNECTION_RETRY_DAYS } from '@reencuentro/contracts/connections';
import type { ConnectionState } from '@reencuentro/contracts/members';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { UserIdOperand } from '#visibility/predicates';

/** Values, or placeholders of a prepared query. */
export interface Perspective {
  viewerId: UserIdOperand;
  now: Date | Expression<Date>;
}

/** The `connections` row was declined too recently for its sender to ask again. */
export function isInWaitingPeriod(now: Perspective['now']): RawBuilder<boolean> {
  return sql`(connections.status = 'declined'
    and connections.responded_at + make_interval(days => ${sql.lit(CONNECTION_RETRY_DAYS)}) > ${now})`;
}

/**
 * The viewer's connection with the user in `userIdColumn`, as a lateral subquery of at most one row.
 * A decline is silent: its sender sees `sent` until they withdraw the request or may ask again.
 */
export function selectConnectionState({ viewerId, now }: Perspective, userIdColumn: string) {
  const pair = sql`${viewerId}::uuid, ${sql.ref(userIdColumn)}`;
  return sql<{ id: string; state: ConnectionState }>`(
    select id, case
      when status = 'accepted' then 'connected'
      when to_id = ${sql.ref(userIdColumn)} then 'sent'
      else 'received'
    end as state
    from connections
    where least(from_id, to_id) = least(${pair}) and greatest(from_id, to_id) = greatest(${pair})
      and (status <> 'declined'
        or (to_id = ${sql.ref(userIdColumn)} and not is_withdrawn and ${isInWaitingPeriod(now)}))
    limit 1
  )`;
}
