import type { Media, MediaSize } from '@reencuentro/contracts/media';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';

import { useIsOffline } from '@/store/connectivity';

export type ImageMedia = Pick<Media, 'key' | 'url'> & Partial<Media>;

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  media: ImageMedia;
  size: MediaSize;
  /** Leave it out for an image inside a labelled control. */
  label?: string;
}

/** A stored photo. It is cached by key, since its signed URL changes, and reloads after being offline. */
export function MediaImage({
  media: { key, url, thumbhash },
  size,
  label = '',
  contentFit = 'cover',
  style,
}: MediaImageProps) {
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // After a failure, each change of URL or connectivity remounts the image, which loads it again.
      key={hasFailed ? `${url} ${isOffline}` : undefined}
      source={{ uri: `${url}&size=${size}`, cacheKey: `${key}.${size}` }}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      // A phone would otherwise shrink the bitmap to the view, which blurs a zoomed photo.
      allowDownscaling={size !== 'full'}
      recyclingKey={key}
      accessibilityLabel={label}
      draggable={false}
      onError={() => setHasFailed(true)}
      style={style}
    />
  );
}
