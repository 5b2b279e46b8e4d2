import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ProfilePrompt } from '@/components/members/ProfilePrompt';
import { PostFeed } from '@/components/posts/PostFeed';
import { UpcomingChips } from '@/components/posts/UpcomingChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentUser } from '@/store/session';
import { useSchool } from '@/store/settings';

const AUTHOR_FILTERS = [
  { value: 'all', label: 'Todos' },
  { value: 'class', label: 'Mi promoción' },
];

export function WallScreen() {
  const school = useSchool();
  const { gradYear } = useCurrentUser();
  const [authorFilter, setAuthorFilter] = useState('all');
  return (
    <Screen>
      <PostFeed
        header={
          <>
            <TabHeader title={school.name}>
              <UpcomingChips />
            </TabHeader>
            <ProfilePrompt />
          </>
        }
        gradYear={authorFilter === 'class' && gradYear ? gradYear : undefined}
        filterControl={
          gradYear !== null && (
            <SegmentedControl
              label="Publicaciones de"
              options={AUTHOR_FILTERS}
              value={authorFilter}
              onChange={setAuthorFilter}
            />
          )
        }
      />
    </Screen>
  );
}
