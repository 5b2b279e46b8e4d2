// These screens load as one chunk, which keeps their shared components out of the start-up bundle.
export { OpportunitiesScreen } from './OpportunitiesScreen';
export { OpportunityFormScreen } from './OpportunityFormScreen';
export { OpportunityScreen } from './OpportunityScreen';
export { OwnOpportunitiesScreen } from './OwnOpportunitiesScreen';
