import type { BulkApproval, BulkApprovalResult } from '@reencuentro/contracts/admin-users';
import { linkPaths } from '@reencuentro/contracts/links';
import type { UserRole } from '@reencuentro/contracts/users';

import type { Database } from '#adapters/database/connection';
import { acquireTransactionLock } from '#adapters/database/locks';
import { type AppContext, runInTransaction } from '#context';
import { ApiError } from '#http/api-error';
import { lockUser, updateUser, type UserRow } from '#modules/accounts/queries';
import { assertStatus } from '#modules/accounts/service';
import { deleteSessions } from '#modules/accounts/sessions';
import { notifyAccountOwner } from '#modules/notifications/delivery';
import { claimMatchedRecord } from '#modules/student-records/matches';

export async function allocateMemberNumber(
  transaction: Database,
  gradYear: number,
): Promise<string> {
  const { lastValue } = await transaction
    .updateTable('memberNumberCounter')
    .set((eb) => ({ lastValue: eb('lastValue', '+', 1) }))
    .returning('lastValue')
    .executeTakeFirstOrThrow();
  return `${gradYear}-${String(lastValue).padStart(5, '0')}`;
}

/** Call before suspending, demoting or deleting `user`, in the same transaction. */
export async function assertNotLastAdmin(transaction: Database, user: UserRow): Promise<void> {
  if (user.role !== 'admin') return;
  // Two administrators who remove each other at once must not both succeed.
  await acquireTransactionLock(transaction, 'administrators');
  const otherAdmin = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('status', '=', 'approved')
    .where('id', '!=', user.id)
    .executeTakeFirst();
  if (!otherAdmin) throw new ApiError('last_admin', `user ${user.id} is the last administrator`);
}

export function assertVersion(user: UserRow, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== user.version) {
    throw new ApiError(
      'version_conflict',
      `expectedVersion is ${expectedVersion}, but version is ${user.version}`,
    );
  }
}

export function approveApplicant(
  context: AppContext,
  id: string,
  expectedVersion?: number,
): Promise<UserRow> {
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context.database, id);
    assertStatus(user, 'pending', 'rejected');
    assertVersion(user, expectedVersion);
    await claimMatchedRecord(context.database, id);
    const memberNumber =
      user.gradYear === null ? null : await allocateMemberNumber(context.database, user.gradYear);
    await notifyAccountOwner(context, id, {
      title: 'Tu solicitud fue aprobada',
      body: `Ya eres parte de la comunidad de exalumnos. Tu número de socio es ${memberNumber}.`,
      targetRoute: linkPaths.credential,
    });
    return updateUser(context.database, id, {
      status: 'approved',
      rejectReason: null,
      memberNumber,
    });
  });
}

/** Each approval is its own transaction, so that one edited application does not hold up the rest. */
export async function approveApplicants(
  context: AppContext,
  { applicants }: BulkApproval,
): Promise<BulkApprovalResult> {
  const result: BulkApprovalResult = { approvedIds: [], failures: [] };
  let firstError: ApiError | undefined;
  for (const { id, expectedVersion } of applicants) {
    try {
      await approveApplicant(context, id, expectedVersion);
      result.approvedIds.push(id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      firstError ??= error;
      result.failures.push({ id, code: error.code });
    }
  }
  if (firstError && result.approvedIds.length === 0) throw firstError;
  return result;
}

export function rejectApplicant(context: AppContext, id: string, reason: string): Promise<UserRow> {
  return runInTransaction(context, async (context) => {
    assertStatus(await lockUser(context.database, id), 'pending');
    await notifyAccountOwner(context, id, {
      title: 'No pudimos aprobar tu solicitud',
      body: `Puedes corregir tus datos en la aplicación y enviarla de nuevo. Motivo: ${reason}`,
      targetRoute: linkPaths.wall,
    });
    return updateUser(context.database, id, { status: 'rejected', rejectReason: reason });
  });
}

/** The sessions stay until reinstatement, so that each device learns why it was signed out. */
export function suspendMember(context: AppContext, id: string, reason: string): Promise<UserRow> {
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context.database, id);
    assertStatus(user, 'approved');
    await assertNotLastAdmin(context.database, user);
    await notifyAccountOwner(context, id, {
      title: 'Tu cuenta fue suspendida',
      body: `Si crees que es un error, escribe a ${context.config.SUPPORT_EMAIL}. Motivo: ${reason}`,
      targetRoute: linkPaths.wall,
    });
    return updateUser(context.database, id, { status: 'suspended', suspendReason: reason });
  });
}

export function reinstateMember(context: AppContext, id: string): Promise<UserRow> {
  return runInTransaction(context, async (context) => {
    assertStatus(await lockUser(context.database, id), 'suspended');
    await deleteSessions(context, id);
    await notifyAccountOwner(context, id, {
      title: 'Tu cuenta vuelve a estar activa',
      body: 'Ya puedes iniciar sesión de nuevo.',
      targetRoute: linkPaths.wall,
    });
    return updateUser(context.database, id, { status: 'approved', suspendReason: null });
  });
}

export function setUserRole(context: AppContext, id: string, role: UserRole): Promise<UserRow> {
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context.database, id);
    if (user.role === role) return user;
    if (role === 'admin') assertStatus(user, 'approved');
    await assertNotLastAdmin(context.database, user);
    await notifyAccountOwner(context, id, {
      title: 'Cambiaron tus permisos',
      body:
        role === 'admin'
          ? 'Ahora puedes administrar la comunidad desde la pestaña Más.'
          : 'Tu cuenta ya no tiene permisos de administración.',
      targetRoute: linkPaths.wall,
    });
    return updateUser(context.database, id, { role });
  });
}
