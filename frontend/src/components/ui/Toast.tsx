import { useId, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useHasShortLines } from './useHasShortLines';

type ToastContent = Pick<ToastShowParams, 'type' | 'text1'>;

/** `overlayIds` lists the open overlays, the topmost last. */
const useToastStore = create<{ content?: ToastContent; overlayIds: string[] }>(() => ({
  overlayIds: [],
}));

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: metrics.columnWidth,
    // Leaves the header's back and action buttons uncovered.
    marginHorizontal: 52,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.chipBackground,
    backgroundColor: colors.surface,
    boxShadow: '0px 6px 20px rgba(0, 0, 0, 0.18)',
  },
  wideToast: { marginHorizontal: metrics.screenMargin },
  message: { flexShrink: 1 },
  overlayLayer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));

function useTopOffset(): number {
  return useSafeAreaInsets().top + 10;
}

function ToastPill({ type, text1 }: ToastContent) {
  const styles = useStyles();
  const hasShortLines = useHasShortLines();
  const isError = type === 'error';
  return (
    <Row role="alert" gap={10} style={[styles.toast, hasShortLines && styles.wideToast]}>
      <Icon
        name={isError ? 'alert' : 'check-circle-fill'}
        size={18}
        color={isError ? 'error' : 'primaryText'}
      />
      <Text variant="caption" weight="medium" style={styles.message}>
        {text1}
      </Text>
    </Row>
  );
}

function RootToast(content: ToastContent) {
  const hasOverlay = useToastStore((state) => state.overlayIds.length > 0);
  return hasOverlay ? null : <ToastPill {...content} />;
}

const renderToast: ToastConfig[string] = ({ isVisible, type, text1 }) =>
  isVisible && <RootToast type={type} text1={text1} />;

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

/** Shows what `showToast` sends. */
export function ToastHost() {
  return (
    <Toast
      config={toastConfig}
      topOffset={useTopOffset()}
      onShow={(content) => useToastStore.setState({ content })}
      onHide={() => useToastStore.setState({ content: undefined })}
    />
  );
}

/**
 * Draws the toast of `ToastHost` inside the topmost overlay, whose backdrop covers the host.
 * A second host would lose its toast when the overlay closes.
 */
export function OverlayToast() {
  const styles = useStyles();
  const top = useTopOffset();
  const overlayId = useId();
  const content = useToastStore((state) =>
    state.overlayIds.at(-1) === overlayId ? state.content : undefined,
  );
  useLayoutEffect(() => {
    useToastStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useToastStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [overlayId]);
  if (!content) return null;
  return (
    <View style={[styles.overlayLayer, { top }]}>
      <ToastPill {...content} />
    </View>
  );
}
