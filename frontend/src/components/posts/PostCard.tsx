import { useNavigation } from '@react-navigation/native';
import type { Post } from '@reencuentro/contracts/posts';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { deletePost } from '@/store/posts';
import { useIsCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

import { AuthorRow } from './AuthorRow';
import { PostActions } from './PostActions';

export function PostCard({ post, isDetail }: { post: Post; isDetail?: boolean }) {
  const navigation = useNavigation();
  const isOwnPost = useIsCurrentUser(post.authorId);

  async function removePost() {
    await deletePost(post.id);
    showToast('Publicación eliminada');
    if (isDetail) navigation.goBack();
  }

  return (
    <Card role="article" gap={10}>
      <AuthorRow
        content={post}
        menuLabel="Opciones de la publicación"
        menuItems={[
          isOwnPost && {
            icon: 'trash',
            label: 'Eliminar publicación',
            isDestructive: true,
            confirmation: {
              title: '¿Eliminar la publicación?',
              message: 'También se eliminarán sus comentarios.',
              confirmLabel: 'Eliminar',
            },
            onPress: removePost,
          },
        ]}
      />
      <Text>{post.text}</Text>
      <PostActions
        post={post}
        onCommentPress={() => navigation.navigate('Post', { id: post.id })}
      />
    </Card>
  );
}
