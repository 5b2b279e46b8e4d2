import type { Media } from '@reencuentro/contracts/media';
import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { MediaImage } from './MediaImage';

export type ViewerPhoto = Media & { caption?: string | null };

interface ZoomGalleryProps {
  photos: ViewerPhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  ref: Ref<GalleryRefType>;
}

/** Pinch, double tap, pan and swipe. Separate from `PhotoViewer` so that its libraries load on demand. */
export default function ZoomGallery({ photos, ref, ...galleryProps }: ZoomGalleryProps) {
  const windowSize = useWindowDimensions();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Gallery
        {...galleryProps}
        ref={ref}
        data={photos}
        keyExtractor={({ key }) => key}
        windowSize={3}
        gap={16}
        tapOnEdgeToItem={false}
        renderItem={(photo, index) => (
          <MediaImage
            media={photo}
            size="full"
            label={photo.caption ?? `Foto ${index + 1}`}
            style={fitContainer(photo.width / photo.height, windowSize)}
          />
        )}
      />
    </GestureHandlerRootView>
  );
}
