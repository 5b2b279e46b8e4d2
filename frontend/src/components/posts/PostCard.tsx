import { useNavigation } from '@react-navigation/native';
import type { Post } from '@reencuentro/contracts/posts';
import { memo } from 'react';

import { useModerationMenu } from '@/components/moderation/useModerationMenu';
import { Card } from '@/components/ui/Card';
import { deletePost } from '@/store/posts';
import { useIsCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

import { AuthorRow } from './AuthorRow';
import { PollView } from './PollView';
import { PostActions } from './PostActions';
import { PostPhotos } from './PostPhotos';
import { PostText } from './PostText';
import { PostVideo } from './PostVideo';

interface PostCardProps {
  post: Post;
  isDetail?: boolean;
  /** Defaults to opening the post. */
  onCommentPress?: () => void;
}

function PostContent({ post, isDetail }: PostCardProps) {
  return (
    <>
      <PostText post={post} isTruncated={!isDetail} />
      {post.mediaType === 'video' ? <PostVideo post={post} /> : <PostPhotos post={post} />}
      {post.poll && <PollView postId={post.id} poll={post.poll} />}
    </>
  );
}

// A like keeps these fields' identity, while every server response replaces them.
const MemoizedPostContent = memo(
  PostContent,
  ({ post: previousPost }, { post }) =>
    previousPost.media === post.media && previousPost.poll === post.poll,
);

export function PostCard({ post, isDetail, onCommentPress }: PostCardProps) {
  const navigation = useNavigation();
  const isOwnPost = useIsCurrentUser(post.authorId);
  const moderation = useModerationMenu('post', post, isDetail ? navigation.goBack : undefined);

  async function removePost() {
    await deletePost(post.id);
    showToast('Publicación eliminada');
    if (isDetail) navigation.goBack();
  }

  return (
    <Card role="article" gap={10} isJoined={isDetail}>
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
          ...moderation.menuItems,
        ]}
      />
      <MemoizedPostContent post={post} isDetail={isDetail} />
      <PostActions
        post={post}
        onCommentPress={onCommentPress ?? (() => navigation.navigate('Post', { id: post.id }))}
      />
      {moderation.reportSheet}
    </Card>
  );
}
