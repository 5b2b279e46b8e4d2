import { useNavigation } from '@react-navigation/native';
import { opportunityEndpoints, type OpportunityFilter } from '@reencuentro/contracts/opportunities';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import { opportunityEntity } from '@/store/opportunities';

import { OpportunitySummary } from './OpportunitySummary';

interface OpportunityListProps {
  filter: OpportunityFilter;
  emptyState: EmptyStateProps;
  header?: ReactNode;
}

export function OpportunityList({ filter, ...listProps }: OpportunityListProps) {
  const navigation = useNavigation();
  const opportunities = usePagedList(opportunityEntity, opportunityEndpoints.listOpportunities, {
    query: filter,
  });
  return (
    <PagedList
      {...listProps}
      list={opportunities}
      renderItem={(opportunity) => (
        <Card onPress={() => navigation.navigate('Opportunity', { id: opportunity.id })}>
          <OpportunitySummary opportunity={opportunity} />
        </Card>
      )}
    />
  );
}
