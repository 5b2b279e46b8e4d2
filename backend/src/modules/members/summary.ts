import type { MemberSummary } from '@reencuentro/contracts/users';
import { type RawBuilder, sql } from 'kysely';

import { type SigningContext, signMediaUrl } from '#modules/media/signed-urls';

export type MemberSummaryRow = Omit<MemberSummary, 'photoUrl'>;

const SUMMARY_FIELDS = ['id', 'fullName', 'gradYear', 'role', 'photoKey'] as const;

/** The public fields of the `users` row aliased `userAlias`, as one JSON column. */
export function selectMemberSummary(userAlias: string): RawBuilder<MemberSummaryRow> {
  const entries = SUMMARY_FIELDS.map(
    (field) => sql`${sql.lit(field)}, ${sql.ref(`${userAlias}.${field}`)}`,
  );
  return sql`json_build_object(${sql.join(entries)})`;
}

/** Completes a member's row with a `photoUrl` signed for the viewer. */
export function addPhotoUrl<Row extends { photoKey: string | null }>(
  context: SigningContext,
  row: Row,
): Row & { photoUrl: string | null } {
  return { photoUrl: row.photoKey && signMediaUrl(context, row.photoKey), ...row };
}

export function addAuthorPhotoUrl<Row extends { author: MemberSummaryRow }>(
  context: SigningContext,
  row: Row,
): Row & { author: MemberSummary } {
  return Object.assign(row, { author: addPhotoUrl(context, row.author) });
}
