import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';
import type { User } from '@reencuentro/contracts/users';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, removeEntity } from './cache';

export const userEntity = defineEntityType<User>('user');

/** Reloads the queue after a failure too, since a conflict means that the shown data is outdated. */
async function applyDecision(decision: Promise<User>): Promise<User> {
  try {
    const user = await decision;
    removeEntity(userEntity, user.id);
    return user;
  } finally {
    invalidateQueries(adminUserEndpoints.listUsers, adminUserEndpoints.countApplicants);
  }
}

export function approveApplicant({ id, version }: User): Promise<User> {
  return applyDecision(
    callApi(adminUserEndpoints.approveUser, { params: { id }, body: { expectedVersion: version } }),
  );
}

export function rejectApplicant({ id }: User, reason: string): Promise<User> {
  return applyDecision(
    callApi(adminUserEndpoints.rejectUser, { params: { id }, body: { reason } }),
  );
}
