import { useLayoutEffect } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import type { ModalLayerProps } from './modal-layer-props';
import { ModalLayer } from './ModalLayer';
import { OverlayToast } from './Toast';

interface OverlayProps extends ModalLayerProps {
  position: 'center' | 'bottom';
}

const useStyles = createStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', padding: metrics.screenMargin },
  bottom: { justifyContent: 'flex-end' },
}));

/** The backdrop and frame of `Sheet` and `Dialog`; it is open while mounted. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard of a field underneath would cover the overlay. A browser moves the focus itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <ModalLayer label={label} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView>
        <View
          style={[
            styles.container,
            styles[position],
            { paddingTop: insets.top + metrics.screenMargin },
            position === 'center' && { marginBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      <OverlayToast />
    </ModalLayer>
  );
}
