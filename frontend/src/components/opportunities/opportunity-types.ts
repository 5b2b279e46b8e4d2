import type { OpportunityType } from '@reencuentro/contracts/opportunities';

import type { IconName } from '@/components/ui/Icon';

/** How the app presents each type of opportunity. */
export const opportunityTypes = {
  job: {
    icon: 'briefcase',
    label: 'Empleo',
    pluralLabel: 'Empleos',
    titleExample: 'Analista de datos',
  },
  benefit: {
    icon: 'gift',
    label: 'Beneficio',
    pluralLabel: 'Beneficios',
    titleExample: '20 % de descuento',
  },
} satisfies Record<OpportunityType, Record<string, string> & { icon: IconName }>;

/** A URL's `type` parameter may hold any text. */
export function parseOpportunityType(text: string | undefined): OpportunityType {
  return text === 'benefit' ? 'benefit' : 'job';
}

export function listTypeOptions(labelKey: 'label' | 'pluralLabel') {
  return (['job', 'benefit'] as const).map((value) => ({
    value,
    label: opportunityTypes[value][labelKey],
  }));
}
