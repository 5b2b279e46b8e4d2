import { useNavigation } from '@react-navigation/native';
import { type Post, postEndpoints } from '@reencuentro/contracts/posts';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PostCard } from '@/components/posts/PostCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import { postEntity } from '@/store/posts';
import { useSchool } from '@/store/settings';

function renderPost(post: Post) {
  return <PostCard post={post} />;
}

export function WallScreen() {
  const navigation = useNavigation();
  const school = useSchool();
  const posts = usePagedList(postEntity, postEndpoints.listPosts, {}, { isPersistent: true });
  const openComposer = () => navigation.navigate('Compose');
  return (
    <Screen>
      <PagedList
        list={posts}
        renderItem={renderPost}
        header={
          <>
            <TabHeader title={school.name} />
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
          action: {
            label: 'Escribir una publicación',
            onPress: openComposer,
            requiresNetwork: true,
          },
        }}
      />
    </Screen>
  );
}
