import { type Comment, postEndpoints } from '@reencuentro/contracts/posts';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { CommentCard } from '@/components/posts/CommentCard';
import { CommentComposer } from '@/components/posts/CommentComposer';
import { PostCard } from '@/components/posts/PostCard';
import { PagedList, type PagedListHandle } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { pauseVideo } from '@/store/playback';
import { commentEntity, postEntity } from '@/store/posts';

function pauseVideoAboveComments({ viewableItems }: { viewableItems: { index: number | null }[] }) {
  if (viewableItems[0]?.index) pauseVideo();
}

function renderComment(comment: Comment) {
  return <CommentCard comment={comment} />;
}

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { id } = route.params;
  const listRef = useRef<PagedListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const postQuery = useEntityQuery(postEntity, postEndpoints.getPost, id);
  const comments = usePagedList(commentEntity, postEndpoints.listComments, { params: { id } });
  const post = postQuery.data;

  return (
    <Screen
      title="Publicación"
      hasSolidBar
      footer={
        post && (
          <CommentComposer
            postId={id}
            inputRef={inputRef}
            onSent={() => listRef.current?.scrollToEnd()}
          />
        )
      }
    >
      {post ? (
        <PagedList
          ref={listRef}
          list={comments}
          renderItem={renderComment}
          gap={10}
          header={
            <PostCard post={post} isDetail onCommentPress={() => inputRef.current?.focus()} />
          }
          onViewableItemsChanged={pauseVideoAboveComments}
          emptyState={{
            icon: 'comment',
            title: 'Aún no hay comentarios',
            message: 'Escribe el primero aquí abajo.',
          }}
        />
      ) : (
        <ScrollContent>
          <QueryView query={postQuery} notFoundTitle="Esta publicación ya no está disponible" />
        </ScrollContent>
      )}
    </Screen>
  );
}
