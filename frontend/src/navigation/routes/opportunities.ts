import { linkPaths } from '@reencuentro/contracts/links';
import type { OpportunityType } from '@reencuentro/contracts/opportunities';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Opportunities: { type?: OpportunityType; city?: string } | undefined;
    OwnOpportunities: undefined;
    Opportunity: { id: string };
    OpportunityForm: { id?: string; type?: OpportunityType } | undefined;
  }
}

const importScreens = () => import('@/screens/opportunities');

export const opportunityRoutes: RouteTable = {
  Opportunities: {
    path: linkPaths.opportunities,
    title: 'Oportunidades',
    tab: 'More',
    component: createLazyScreen(async () => (await importScreens()).OpportunitiesScreen),
  },
  OwnOpportunities: {
    path: '/opportunities/mine',
    title: 'Mis publicaciones',
    tab: 'More',
    component: createLazyScreen(async () => (await importScreens()).OwnOpportunitiesScreen),
  },
  Opportunity: {
    path: linkPaths.opportunity,
    title: 'Oportunidad',
    tab: 'More',
    component: createLazyScreen(async () => (await importScreens()).OpportunityScreen),
  },
  OpportunityForm: {
    path: '/opportunities/form',
    title: 'Publicar oportunidad',
    component: createLazyScreen(async () => (await importScreens()).OpportunityFormScreen),
  },
};
