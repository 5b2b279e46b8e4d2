import {
  adminUserEndpoints,
  MAX_BULK_APPROVAL_COUNT,
  type ManagedUser,
} from '@reencuentro/contracts/admin-users';
import type { User } from '@reencuentro/contracts/users';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, patchEntity, removeEntity } from './cache';
import { updateCurrentUser } from './session';

/** An account in a review queue; a decision removes it without touching the member lists. */
export const reviewedUserEntity = defineEntityType<ManagedUser>('reviewedUser');
export const managedUserEntity = defineEntityType<ManagedUser>('managedUser');

/** Runs after a failure too, since a conflict means that the shown data is outdated. */
function invalidateUserQueries(): void {
  invalidateQueries(
    adminUserEndpoints.listUsers,
    adminUserEndpoints.countApplicants,
    adminUserEndpoints.getOverview,
  );
}

/** Applies the result of an administrator's request about one account. */
export function applyAccountChange(request: Promise<User>): Promise<User> {
  return request
    .then((user) => {
      removeEntity(reviewedUserEntity, user.id);
      patchEntity(managedUserEntity, user.id, () => user);
      updateCurrentUser(user);
      return user;
    })
    .finally(invalidateUserQueries);
}

/** Resolves to the number of approvals; an application that changed since its review stays. */
export async function approveApplicants(users: User[]): Promise<number> {
  const applicants = users.map(({ id, version }) => ({ id, expectedVersion: version }));
  let approvedCount = 0;
  try {
    while (applicants.length > 0) {
      const body = { applicants: applicants.splice(0, MAX_BULK_APPROVAL_COUNT) };
      const { approvedIds } = await callApi(adminUserEndpoints.approveUsers, { body });
      for (const id of approvedIds) removeEntity(reviewedUserEntity, id);
      approvedCount += approvedIds.length;
    }
    return approvedCount;
  } finally {
    invalidateUserQueries();
  }
}
