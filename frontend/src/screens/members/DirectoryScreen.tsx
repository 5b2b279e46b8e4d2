import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';

export function DirectoryScreen() {
  return (
    <Screen>
      <ScrollContent>
        <TabHeader title="Directorio" />
      </ScrollContent>
    </Screen>
  );
}
