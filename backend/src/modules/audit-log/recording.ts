// The one place that writes the audit log: the server wraps every route with `auditRoute`.
import type { BulkApprovalResult } from '@reencuentro/contracts/admin-users';
import type { CheckInResult } from '@reencuentro/contracts/check-ins';
import type { Endpoint } from '@reencuentro/contracts/endpoint';
import type { ImportOptions, ImportReport } from '@reencuentro/contracts/student-records';
import type { FastifyRequest } from 'fastify';

import type { ViewerContext } from '#context';
import type { Route } from '#http/routes';

import { findTarget, getTargetReference, type Target } from './targets';

/** One target for each entry to write; none when the request changed nothing. */
type ListTargets = (result: never, target: Target, request: FastifyRequest) => Target[];

function listCheckInTargets({ outcome, guest }: CheckInResult, event: Target): Target[] {
  return outcome === 'checked_in' ? [{ ...event, userId: guest.member.id }] : [];
}

/** The operations whose effect only their response tells. */
const targetListers: Partial<Record<string, ListTargets>> = {
  approveUsers: ({ approvedIds }: BulkApprovalResult) => approvedIds.map((userId) => ({ userId })),
  importStudentRecords: ({ importId }: ImportReport, _target, { query }) =>
    importId ? [{ title: (query as ImportOptions).fileName }] : [],
  checkInByCode: listCheckInTargets,
  checkInMember: listCheckInTargets,
};

/** A write or a file export that only administrators may request. */
function isAdminAction({ access, method, contentType }: Endpoint): boolean {
  return access === 'admin' && (method !== 'GET' || contentType !== undefined);
}

async function insertEntries(
  { database, clock, viewer }: ViewerContext,
  { operationId, endpoint }: Route,
  resource: string | undefined,
  targets: Target[],
): Promise<void> {
  if (targets.length === 0) return;
  // Null if the account was deleted during the request.
  const selectUserId = (id: string) =>
    database.selectFrom('users').select('id').where('id', '=', id);
  const entries = targets.map(({ userId, title }) => ({
    actorId: selectUserId(viewer.id),
    action: operationId,
    method: endpoint.method,
    resource,
    hasTargetUser: Boolean(userId),
    targetUserId: userId ? selectUserId(userId) : null,
    targetTitle: title,
    createdAt: clock.now(),
  }));
  await database.insertInto('auditEntries').values(entries).execute();
}

export function auditRoute(route: Route): Route {
  const { operationId, endpoint } = route;
  if (!isAdminAction(endpoint)) return route;

  const handler: Route['handler'] = async (context, request, reply) => {
    const { resource, id } = getTargetReference(endpoint, request);
    // Read first, since the action may delete the row.
    const existingTarget = await findTarget(context.database, { resource, id });
    const result = await route.handler(context, request, reply);

    try {
      const createdId = (result as { id?: string } | undefined)?.id;
      const item = id
        ? existingTarget
        : await findTarget(context.database, { resource, id: createdId });
      const target = { ...item, userId: (request.params as Target).userId ?? item.userId };
      const targets = targetListers[operationId]?.(result as never, target, request) ?? [target];
      await insertEntries(context as ViewerContext, route, resource, targets);
    } catch (error) {
      // The action has committed, so an error response would tell the administrator the opposite.
      context.logger.error({ err: error, operationId }, 'audit entry was not written');
    }
    return result;
  };
  return { ...route, handler };
}
