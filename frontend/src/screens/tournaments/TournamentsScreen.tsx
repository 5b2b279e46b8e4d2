import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';

export function TournamentsScreen() {
  return (
    <Screen>
      <ScrollContent>
        <TabHeader title="Copa" />
      </ScrollContent>
    </Screen>
  );
}
