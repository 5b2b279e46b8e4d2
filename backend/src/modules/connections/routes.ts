import { connectionEndpoints } from '@reencuentro/contracts/connections';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { countConnectionRequests, listConnectionRequests, listConnections } from './lists';
import { deleteConnection, requestConnection, respondToConnection } from './service';

export const connectionsModule: ServerModule = {
  routes: implementEndpoints(connectionEndpoints, {
    listConnections: (context, { query }) => listConnections(context, query),
    listConnectionRequests: (context, { query }) => listConnectionRequests(context, query),
    countConnectionRequests,
    requestConnection: (context, { body }) => requestConnection(context, body.toId),
    acceptConnection: (context, { params }) => respondToConnection(context, params.id, 'accepted'),
    declineConnection: (context, { params }) => respondToConnection(context, params.id, 'declined'),
    deleteConnection: (context, { params }) => deleteConnection(context, params.id),
  }),
};
