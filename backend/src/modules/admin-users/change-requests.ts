import { linkPaths } from '@reencuentro/contracts/links';

import { type AppContext, runInTransaction } from '#context';
import { ApiError } from '#http/api-error';
import { lockUser, updateUser, type UserRow } from '#modules/accounts/queries';
import { notifyAccountOwner } from '#modules/notifications/delivery';
import { claimMatchedRecord } from '#modules/student-records/matches';

import { allocateMemberNumber, assertVersion } from './service';

/** Closes the request and stores the changes that `applyDecision` returns. */
function closeChangeRequest(
  context: AppContext,
  id: string,
  expectedVersion: number | undefined,
  applyDecision: (context: AppContext, user: UserRow) => Promise<Partial<UserRow>>,
): Promise<UserRow> {
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context.database, id);
    if (user.requestedFullName === null && user.requestedGradYear === null) {
      throw new ApiError('invalid_status_transition', `user ${id} has no change request`);
    }
    assertVersion(user, expectedVersion);
    return updateUser(context.database, id, {
      ...(await applyDecision(context, user)),
      requestedFullName: null,
      requestedGradYear: null,
      version: user.version + 1,
    });
  });
}

export function acceptChangeRequest(
  context: AppContext,
  id: string,
  expectedVersion?: number,
): Promise<UserRow> {
  return closeChangeRequest(context, id, expectedVersion, async (context, user) => {
    const fullName = user.requestedFullName ?? user.fullName;
    const gradYear = user.requestedGradYear ?? user.gradYear;
    await claimMatchedRecord(context.database, id);
    // A number never changes, even with the class year; staff get theirs with their first class year.
    const memberNumber =
      user.memberNumber ??
      (gradYear === null ? null : await allocateMemberNumber(context.database, gradYear));
    await notifyAccountOwner(context, id, {
      title: 'Actualizamos tus datos',
      body: 'La oficina de exalumnos aceptó el cambio que pediste.',
      targetRoute: memberNumber ? linkPaths.credential : linkPaths.wall,
    });
    return { fullName, gradYear, memberNumber };
  });
}

export function declineChangeRequest(
  context: AppContext,
  id: string,
  { reason, expectedVersion }: { reason: string; expectedVersion?: number },
): Promise<UserRow> {
  return closeChangeRequest(context, id, expectedVersion, async (context) => {
    await notifyAccountOwner(context, id, {
      title: 'No pudimos cambiar tus datos',
      body: `Tu nombre y tu promoción siguen igual. Motivo: ${reason}`,
      targetRoute: linkPaths.wall,
    });
    return {};
  });
}
