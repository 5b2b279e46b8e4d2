import type { Post } from '@reencuentro/contracts/posts';

import { MemberHeadline } from '@/components/members/MemberHeadline';
import { type MenuItem, OverflowMenu } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Stack';
import { formatRelativeTime } from '@/utils/dates';
import { formatGradYear, joinDetails } from '@/utils/text';

interface AuthorRowProps {
  content: Pick<Post, 'author' | 'createdAt'>;
  avatarSize?: number;
  menuLabel: string;
  menuItems: (MenuItem | false)[];
}

/** The top line of a post or a comment. */
export function AuthorRow({
  content: { author, createdAt },
  avatarSize,
  menuLabel,
  menuItems,
}: AuthorRowProps) {
  return (
    <Row gap={0}>
      <MemberHeadline
        member={author}
        avatarSize={avatarSize}
        details={[joinDetails(formatGradYear(author), formatRelativeTime(createdAt))]}
      />
      <OverflowMenu label={menuLabel} items={menuItems} isInCard />
    </Row>
  );
}
