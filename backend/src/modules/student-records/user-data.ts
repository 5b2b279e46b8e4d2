import type { ViewerContext } from '#context';

/** The record's student id and address are left out, because a match by name may be a namesake. */
export async function exportUserData({ database, viewer }: ViewerContext) {
  return {
    studentRecords: await database
      .selectFrom('recordClaims')
      .innerJoin('studentRecords', 'studentRecords.id', 'recordClaims.recordId')
      .select(['fullName', 'gradYear'])
      .where('userId', '=', viewer.id)
      .execute(),
  };
}
