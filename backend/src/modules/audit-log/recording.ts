// The one place that writes the audit log: the server wraps every route with `auditRoute`.
import type { CheckInResult } from '@reencuentro/contracts/check-ins';
import type { Endpoint } from '@reencuentro/contracts/endpoint';
import type { ImportOptions, ImportReport } from '@reencuentro/contracts/student-records';
import type { User } from '@reencuentro/contracts/users';
import type { FastifyRequest } from 'fastify';

import type { Database } from '#adapters/database/connection';
import { runInTransaction, type ViewerContext } from '#context';
import type { Route } from '#http/routes';

import { findTarget, getTargetReference, type Target } from './targets';

/** One target for each entry to write; none when the request changed nothing. */
type ListTargets = (result: never, target: Target, request: FastifyRequest) => Target[];

function listCheckInTargets({ outcome, guest }: CheckInResult, event: Target): Target[] {
  return outcome === 'checked_in' ? [{ ...event, userId: guest.member.id }] : [];
}

/** The operations whose effect only their transaction's result tells. */
const targetListers: Partial<Record<string, ListTargets>> = {
  approveUsers: ({ id }: Pick<User, 'id'>) => [{ userId: id }],
  importStudentRecords: ({ importId }: Pick<ImportReport, 'importId'>, _target, { query }) =>
    importId ? [{ title: (query as ImportOptions).fileName }] : [],
  checkInByCode: listCheckInTargets,
  checkInMember: listCheckInTargets,
};

/** These open their own transactions: one for each applicant, and one after the file has been parsed. */
const OPERATIONS_WITH_OWN_TRANSACTIONS = ['approveUsers', 'importStudentRecords'];

/** Any member may request these, but an administrator does so in the school's name. */
const OFFICIAL_OPERATIONS = ['createOpportunity', 'updateOpportunity', 'deleteOpportunity'];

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
    database.selectFrom('users').select('id').where('id', '=', id).forKeyShare();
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

/** A write commits together with its entry, and a file is sent only after its entry is stored. */
export function auditRoute(route: Route): Route {
  const { operationId, endpoint } = route;
  if (!isAdminAction(endpoint) && !OFFICIAL_OPERATIONS.includes(operationId)) return route;

  const handler: Route['handler'] = async (requestContext, request, reply) => {
    const context = requestContext as ViewerContext;
    const runAction = async (context: ViewerContext) => route.handler(context, request, reply);
    if (context.viewer.role !== 'admin') return runAction(context);

    const { resource, id } = getTargetReference(endpoint, request);
    // Read first, since the action may delete the row.
    const existingTarget = await findTarget(context.database, { resource, id });

    async function recordAction(database: Database, result: unknown): Promise<void> {
      const createdId = (result as { id?: string } | undefined)?.id;
      const item = id ? existingTarget : await findTarget(database, { resource, id: createdId });
      const target = { ...item, userId: (request.params as Target).userId ?? item.userId };
      const targets = targetListers[operationId]?.(result as never, target, request) ?? [target];
      await insertEntries({ ...context, database }, route, resource, targets);
    }

    if (endpoint.method === 'GET') {
      const file = await runAction(context);
      await recordAction(context.database, file);
      return file;
    }
    const auditedContext = { ...context, beforeCommit: recordAction };
    return OPERATIONS_WITH_OWN_TRANSACTIONS.includes(operationId)
      ? runAction(auditedContext)
      : runInTransaction(auditedContext, runAction);
  };
  return { ...route, handler };
}
