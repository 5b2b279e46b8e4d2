import { opportunityEndpoints } from '@reencuentro/contracts/opportunities';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { getOpportunity, listOpportunities, listOpportunityCities } from './queries';
import { createOpportunity, deleteOpportunity, updateOpportunity } from './service';

export const opportunitiesModule: ServerModule = {
  routes: implementEndpoints(opportunityEndpoints, {
    listOpportunities: (context, { query }) => listOpportunities(context, query),
    listOpportunityCities: (context, { query }) => listOpportunityCities(context, query.type),
    createOpportunity: (context, { body }) => createOpportunity(context, body),
    getOpportunity: (context, { params }) => getOpportunity(context, params.id),
    updateOpportunity: (context, { params, body }) => updateOpportunity(context, params.id, body),
    deleteOpportunity: (context, { params }) => deleteOpportunity(context, params.id),
  }),
};
