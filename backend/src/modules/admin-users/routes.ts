import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';

import { implementEndpoints, type ServerModule } from '#http/routes';
import { addPhotoUrl } from '#modules/members/summary';

import {
  approveApplicant,
  countApplicants,
  listUsers,
  reinstateMember,
  rejectApplicant,
  suspendMember,
} from './service';

export const adminUsersModule: ServerModule = {
  routes: implementEndpoints(adminUserEndpoints, {
    listUsers: (context, { query }) => listUsers(context, query),
    countApplicants,
    approveUser: async (context, { params, body }) =>
      addPhotoUrl(context, await approveApplicant(context, params.id, body.expectedVersion)),
    rejectUser: async (context, { params, body }) =>
      addPhotoUrl(context, await rejectApplicant(context, params.id, body.reason)),
    suspendUser: async (context, { params, body }) =>
      addPhotoUrl(context, await suspendMember(context, params.id, body.reason)),
    reinstateUser: async (context, { params }) =>
      addPhotoUrl(context, await reinstateMember(context, params.id)),
  }),
};
