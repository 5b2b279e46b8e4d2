import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PostFeed } from '@/components/posts/PostFeed';
import { useSchool } from '@/store/settings';

export function WallScreen() {
  return (
    <Screen>
      <PostFeed header={<TabHeader title={useSchool().name} />} />
    </Screen>
  );
}
