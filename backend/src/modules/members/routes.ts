import { memberEndpoints } from '@reencuentro/contracts/members';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { getProfile, listMutualConnections } from './profiles';
import { searchMembers } from './search';
import { listSuggestedMembers } from './suggestions';

export const membersModule: ServerModule = {
  routes: implementEndpoints(memberEndpoints, {
    listMembers: (context, { query }) => searchMembers(context, query),
    listSuggestedMembers: (context, { query }) => listSuggestedMembers(context, query.cursor),
    getMember: (context, { params }) => getProfile(context, params.id),
    listMutualConnections: (context, { params, query }) =>
      listMutualConnections(context, params.id, query.cursor),
  }),
};
