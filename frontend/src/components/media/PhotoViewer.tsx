import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { lazy, type ReactNode, Suspense, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics, themes } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';
import { useGoBack } from '@/navigation/useGoBack';

import { MediaImage } from './MediaImage';
import type { ViewerPhoto } from './ZoomGallery';

const ZoomGallery = lazy(() => import('./ZoomGallery'));

interface PhotoViewerProps {
  /** May grow while the viewer is open. */
  photos: ViewerPhoto[];
  initialIndex: number;
  /** For the counter, when more photos exist than are loaded. */
  totalCount?: number;
  onIndexChange?: (index: number) => void;
  /** An icon button or a menu at the top right. */
  actions?: ReactNode;
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: 6,
    backgroundColor: themes.dark.colors.backdrop,
  },
  actions: { minWidth: metrics.touchTarget },
});

/** The whole content of a screen that shows photos full size. It is dark in both themes. */
export function PhotoViewer({
  photos,
  initialIndex,
  totalCount = photos.length,
  onIndexChange,
  actions,
}: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(selectedIndex, photos.length - 1));
  const photo = photos[index];

  function handleIndexChange(newIndex: number) {
    setSelectedIndex(newIndex);
    onIndexChange?.(newIndex);
  }

  function showAdjacentPhoto(offset: 1 | -1) {
    galleryRef.current?.setIndex(index + offset);
  }

  // Follows the removal of the last photo.
  useEffect(() => {
    if (index !== selectedIndex) galleryRef.current?.setIndex(index);
  }, [index, selectedIndex]);

  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) => {
    // An open dialog has the keyboard.
    if (document.querySelector('[aria-modal]')) return;
    if (key === 'ArrowLeft') showAdjacentPhoto(-1);
    if (key === 'ArrowRight') showAdjacentPhoto(1);
    if (key === 'Escape') goBack();
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return undefined;
    const forwardKeyDown = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', forwardKeyDown);
    return () => document.removeEventListener('keydown', forwardKeyDown);
  }, [isFocused]);

  return (
    <ThemeContext value={themes.dark}>
      <View role="main" style={styles.viewer}>
        {isFocused && <StatusBar style="light" />}
        <Suspense
          fallback={
            photo && (
              <MediaImage
                media={photo}
                size="full"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            )
          }
        >
          <ZoomGallery
            ref={galleryRef}
            photos={photos}
            initialIndex={index}
            onIndexChange={handleIndexChange}
          />
        </Suspense>
        <Row justify="space-between" style={[styles.bar, { top: 0, paddingTop: insets.top + 6 }]}>
          <IconButton icon="x" size={24} label="Cerrar" onPress={goBack} />
          <Text
            role="heading"
            aria-live="polite"
            weight="semibold"
          >{`${index + 1} de ${totalCount}`}</Text>
          <Row gap={0} style={styles.actions}>
            {actions}
          </Row>
        </Row>
        <Row style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + 6 }]}>
          <IconButton
            icon="chevron-left"
            size={24}
            label="Foto anterior"
            isDisabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <Column isFlexible>
            <Text align="center">{photo?.caption}</Text>
          </Column>
          <IconButton
            icon="chevron-right"
            size={24}
            label="Foto siguiente"
            isDisabled={index >= photos.length - 1}
            onPress={() => showAdjacentPhoto(1)}
          />
        </Row>
      </View>
    </ThemeContext>
  );
}
