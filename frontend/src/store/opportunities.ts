import {
  type Opportunity,
  opportunityEndpoints,
  type OpportunityFields,
} from '@reencuentro/contracts/opportunities';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, putEntity, removeEntity } from './cache';

export const opportunityEntity = defineEntityType<Opportunity>('opportunity');

function storeOpportunity(opportunity: Opportunity): Opportunity {
  putEntity(opportunityEntity, opportunity);
  invalidateQueries(
    opportunityEndpoints.listOpportunities,
    opportunityEndpoints.listOpportunityCities,
  );
  return opportunity;
}

export async function createOpportunity(body: OpportunityFields): Promise<Opportunity> {
  return storeOpportunity(await callApi(opportunityEndpoints.createOpportunity, { body }));
}

export async function updateOpportunity(
  id: string,
  body: Partial<OpportunityFields>,
): Promise<Opportunity> {
  return storeOpportunity(
    await callApi(opportunityEndpoints.updateOpportunity, { params: { id }, body }),
  );
}

export async function deleteOpportunity(id: string): Promise<void> {
  await callApi(opportunityEndpoints.deleteOpportunity, { params: { id } });
  removeEntity(opportunityEntity, id);
  invalidateQueries(opportunityEndpoints.listOpportunityCities);
}
