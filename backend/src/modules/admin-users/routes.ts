import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';

import { implementEndpoints, type ServerModule } from '#http/routes';
import { countWaitingReviews } from '#modules/accounts/queries';
import { addPhotoUrl } from '#modules/members/summary';

import { acceptChangeRequest, declineChangeRequest } from './change-requests';
import { getOverview, listUsers } from './lists';
import {
  approveApplicant,
  approveApplicants,
  reinstateMember,
  rejectApplicant,
  setUserRole,
  suspendMember,
} from './service';
import { exportUsers } from './user-export';

export const adminUsersModule: ServerModule = {
  routes: implementEndpoints(adminUserEndpoints, {
    listUsers: (context, { query }) => listUsers(context, query),
    exportUsers: (context, { query }, reply) => exportUsers(context, reply, query),
    countApplicants: ({ database }) => countWaitingReviews(database),
    getOverview,
    approveUser: async (context, { params, body }) =>
      addPhotoUrl(context, await approveApplicant(context, params.id, body.expectedVersion)),
    approveUsers: (context, { body }) => approveApplicants(context, body),
    rejectUser: async (context, { params, body }) =>
      addPhotoUrl(context, await rejectApplicant(context, params.id, body.reason)),
    acceptChangeRequest: async (context, { params, body }) =>
      addPhotoUrl(context, await acceptChangeRequest(context, params.id, body.expectedVersion)),
    declineChangeRequest: async (context, { params, body }) =>
      addPhotoUrl(context, await declineChangeRequest(context, params.id, body)),
    suspendUser: async (context, { params, body }) =>
      addPhotoUrl(context, await suspendMember(context, params.id, body.reason)),
    reinstateUser: async (context, { params }) =>
      addPhotoUrl(context, await reinstateMember(context, params.id)),
    grantAdminRole: async (context, { params }) =>
      addPhotoUrl(context, await setUserRole(context, params.id, 'admin')),
    revokeAdminRole: async (context, { params }) =>
      addPhotoUrl(context, await setUserRole(context, params.id, 'member')),
  }),
};
