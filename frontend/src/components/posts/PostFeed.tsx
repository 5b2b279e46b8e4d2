import { useNavigation } from '@react-navigation/native';
import { type Post, postEndpoints } from '@reencuentro/contracts/posts';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import { postEntity } from '@/store/posts';

import { PostCard } from './PostCard';

interface PostFeedProps {
  header: ReactNode;
}

function renderPost(post: Post) {
  return <PostCard post={post} />;
}

export function PostFeed({ header }: PostFeedProps) {
  const navigation = useNavigation();
  const posts = usePagedList(postEntity, postEndpoints.listPosts, {}, { isPersistent: true });
  const openComposer = () => navigation.navigate('Compose');
  return (
    <PagedList
      list={posts}
      renderItem={renderPost}
      header={
        <>
          {header}
          <Row justify="flex-end">
            <Button
              label="Publicar"
              icon="plus"
              size="small"
              onPress={openComposer}
              requiresNetwork
            />
          </Row>
        </>
      }
      emptyState={{
        icon: 'comment-discussion',
        title: 'Sé la primera persona en publicar',
        message: 'Comparte una noticia o un recuerdo con tu comunidad.',
        action: { label: 'Escribir una publicación', onPress: openComposer, requiresNetwork: true },
      }}
    />
  );
}
