import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  onClose: () => void;
}

const useStyles = createStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', padding: metrics.screenMargin },
  bottom: { justifyContent: 'flex-end' },
}));

/**
 * The modal layer under `Sheet` and `Dialog`; it is open while mounted. It has no native animation,
 * because iOS cannot present a dialog while the menu that opened it is still animating out.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView>
        <View
          style={[
            styles.container,
            styles[position],
            { paddingTop: insets.top + metrics.screenMargin },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
