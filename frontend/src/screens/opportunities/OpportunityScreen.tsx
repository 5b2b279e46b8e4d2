import { linkPaths } from '@reencuentro/contracts/links';
import { type Opportunity, opportunityEndpoints } from '@reencuentro/contracts/opportunities';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { MemberHeadline } from '@/components/members/MemberHeadline';
import { opportunityTypes } from '@/components/opportunities/opportunity-types';
import { OpportunityActions } from '@/components/opportunities/OpportunityActions';
import { OpportunityContact } from '@/components/opportunities/OpportunityContact';
import { OpportunitySummary } from '@/components/opportunities/OpportunitySummary';
import { RenewDialog } from '@/components/opportunities/RenewDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkedText } from '@/components/ui/LinkedText';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useEntityQuery } from '@/hooks/useQuery';
import { openPath } from '@/navigation/open-path';
import type { ScreenProps } from '@/navigation/types';
import { opportunityEntity } from '@/store/opportunities';
import { useCurrentUser } from '@/store/session';
import { formatRelativeTime } from '@/utils/dates';
import { formatGradYear, joinDetails } from '@/utils/text';

function OpportunityDetail({
  opportunity,
  onRenew,
}: {
  opportunity: Opportunity;
  onRenew: () => void;
}) {
  const { type, description, contact, author, createdAt, isExpired } = opportunity;
  const hasCredential = useCurrentUser().memberNumber !== null;
  return (
    <>
      <Card>
        <OpportunitySummary opportunity={opportunity} isDetail />
        <Text selectable>
          <LinkedText text={description} />
        </Text>
        <MemberHeadline
          member={author}
          details={[joinDetails(formatGradYear(author), formatRelativeTime(createdAt))]}
        />
        {isExpired && <Button label="Renovar" icon="sync" requiresNetwork onPress={onRenew} />}
      </Card>
      <OpportunityContact contact={contact} />
      {type === 'benefit' && hasCredential && (
        <Card>
          <MenuRow
            icon="id-badge"
            label="Mostrar mi credencial"
            description="Preséntala para usar este beneficio."
            onPress={() => openPath(linkPaths.credential)}
          />
        </Card>
      )}
    </>
  );
}

export function OpportunityScreen({ route }: ScreenProps<'Opportunity'>) {
  const query = useEntityQuery(
    opportunityEntity,
    opportunityEndpoints.getOpportunity,
    route.params.id,
  );
  const [isRenewing, setIsRenewing] = useState(false);
  const startRenewal = () => setIsRenewing(true);
  return (
    <Screen
      title={query.data ? opportunityTypes[query.data.type].label : 'Oportunidad'}
      actions={query.data && <OpportunityActions opportunity={query.data} onRenew={startRenewal} />}
    >
      <ScrollContent>
        <QueryView query={query} notFoundTitle="Esta oportunidad ya no está disponible">
          {(opportunity) => <OpportunityDetail opportunity={opportunity} onRenew={startRenewal} />}
        </QueryView>
      </ScrollContent>
      {isRenewing && query.data && (
        <RenewDialog opportunity={query.data} onClose={() => setIsRenewing(false)} />
      )}
    </Screen>
  );
}
