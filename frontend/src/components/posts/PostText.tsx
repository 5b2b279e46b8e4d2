import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { Post } from '@reencuentro/contracts/posts';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineLink, LinkedText } from '@/components/ui/LinkedText';
import { scaleLineLimit, Text } from '@/components/ui/Text';

const PREVIEW_LINE_COUNT = 6;
// More than the preview holds at the column's full width.
const LONG_TEXT_LENGTH = 420;

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start', marginVertical: -12 },
});

export function PostText({
  post: { text, mentions },
  isTruncated,
}: {
  post: Post;
  isTruncated: boolean;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.trim() === '') return null;
  const isLong =
    text.length > LONG_TEXT_LENGTH || text.split('\n').length > scaleLineLimit(PREVIEW_LINE_COUNT);
  const isCollapsed = isTruncated && isLong && !isExpanded;
  return (
    <>
      <Text numberOfLines={isCollapsed ? PREVIEW_LINE_COUNT : undefined}>
        {mentions.map(({ userId, start, end }, index) => (
          <Fragment key={start}>
            <LinkedText text={text.slice(mentions[index - 1]?.end, start)} />
            <InlineLink href={buildPath(linkPaths.member, { id: userId })}>
              {text.slice(start, end)}
            </InlineLink>
          </Fragment>
        ))}
        <LinkedText text={text.slice(mentions.at(-1)?.end)} />
      </Text>
      {isCollapsed && (
        <Button
          label="Leer más"
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}
