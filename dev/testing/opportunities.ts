import type { Opportunity, OpportunityFields } from '@reencuentro/contracts/opportunities';

import type { ApiClient } from './api-client';

export function buildOpportunity(fields: Partial<OpportunityFields> = {}): OpportunityFields {
  return {
    type: 'job',
    title: 'Analista de datos',
    organization: 'Andes Solar',
    city: 'Santiago',
    description: 'Jornada completa.',
    contact: 'empleos@andes.example',
    expiresAt: '2090-03-15',
    ...fields,
  };
}

export function publishOpportunity(
  author: ApiClient,
  fields?: Partial<OpportunityFields>,
): Promise<Opportunity> {
  return author.call('POST', '/opportunities', buildOpportunity(fields));
}
