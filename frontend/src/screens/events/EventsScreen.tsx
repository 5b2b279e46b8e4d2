import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';

export function EventsScreen() {
  return (
    <Screen>
      <ScrollContent>
        <TabHeader title="Eventos" />
      </ScrollContent>
    </Screen>
  );
}
