import type { Comment } from '@reencuentro/contracts/posts';

import { useModerationMenu } from '@/components/moderation/useModerationMenu';
import { Card } from '@/components/ui/Card';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { deleteComment } from '@/store/posts';
import { useIsCurrentUser } from '@/store/session';

import { AuthorRow } from './AuthorRow';

export function CommentCard({ comment }: { comment: Comment }) {
  const isOwnComment = useIsCurrentUser(comment.authorId);
  const moderation = useModerationMenu('comment', comment);
  return (
    <Card role="article" gap={4}>
      <AuthorRow
        content={comment}
        avatarSize={34}
        menuLabel="Opciones del comentario"
        menuItems={[
          isOwnComment && {
            icon: 'trash',
            label: 'Eliminar comentario',
            isDestructive: true,
            confirmation: { title: '¿Eliminar el comentario?', confirmLabel: 'Eliminar' },
            onPress: () => deleteComment(comment),
          },
          ...moderation.menuItems,
        ]}
      />
      <Text>
        <LinkedText text={comment.text} />
      </Text>
      {moderation.reportSheet}
    </Card>
  );
}
