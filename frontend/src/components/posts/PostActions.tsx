import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { Post } from '@reencuentro/contracts/posts';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { toggleLike } from '@/store/posts';
import { shareLink } from '@/utils/share';
import { formatCount, formatNumber } from '@/utils/text';

const styles = StyleSheet.create({
  actions: { marginTop: -8, marginBottom: -12, marginHorizontal: -12 },
  shareButton: { marginLeft: 'auto' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 12,
    borderRadius: metrics.pillRadius,
  },
});

function sharePost({ id, author, text }: Post): Promise<void> {
  const summary = [`${author.fullName} en Reencuentro`, text.trim()].filter(Boolean).join(': ');
  return shareLink(summary, buildPath(linkPaths.post, { id }));
}

export function PostActions({ post, onCommentPress }: { post: Post; onCommentPress: () => void }) {
  const { liked, likeCount, commentCount } = post;
  return (
    <Row gap={0} style={styles.actions}>
      <Touchable
        aria-label={`${liked ? 'Quitar me gusta' : 'Me gusta'}, ${likeCount}`}
        onPress={() => void toggleLike(post)}
        style={styles.action}
      >
        <Icon
          name={liked ? 'heart-fill' : 'heart'}
          size={18}
          color={liked ? 'primaryText' : 'secondaryText'}
        />
        <Text variant="caption" color="secondaryText">
          {formatNumber(likeCount)}
        </Text>
      </Touchable>
      <Touchable
        aria-label={formatCount(commentCount, 'comentario')}
        onPress={onCommentPress}
        style={styles.action}
      >
        <Icon name="comment" size={18} color="secondaryText" />
        <Text variant="caption" color="secondaryText">
          {formatNumber(commentCount)}
        </Text>
      </Touchable>
      <IconButton
        icon="share"
        size={18}
        color="secondaryText"
        label="Compartir"
        onPress={() => sharePost(post)}
        style={styles.shareButton}
      />
    </Row>
  );
}
