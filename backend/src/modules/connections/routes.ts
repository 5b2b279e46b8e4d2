import { connectionEndpoints } from '@reencuentro/contracts/connections';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { requestConnection, respondToConnection } from './service';

export const connectionsModule: ServerModule = {
  routes: implementEndpoints(connectionEndpoints, {
    requestConnection: (context, { body }) => requestConnection(context, body.toId),
    acceptConnection: (context, { params }) => respondToConnection(context, params.id, 'accepted'),
    declineConnection: (context, { params }) => respondToConnection(context, params.id, 'declined'),
  }),
};
