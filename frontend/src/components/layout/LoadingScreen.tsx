import { SkeletonCards } from '@/components/ui/Skeleton';

import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TabHeader } from './TabHeader';

interface LoadingScreenProps {
  title: string;
  isTab?: boolean;
  isWide?: boolean;
}

/** Shown while a screen's code downloads. */
export function LoadingScreen({ title, isTab, isWide }: LoadingScreenProps) {
  return (
    <Screen title={isTab ? undefined : title} isWide={isWide}>
      <ScrollContent>
        {isTab && <TabHeader title={title} />}
        <SkeletonCards count={2} />
      </ScrollContent>
    </Screen>
  );
}
