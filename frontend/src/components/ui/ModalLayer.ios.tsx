import type { Context } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { ModalLayerProps } from './modal-layer-props';

// Reset as `Modal` does, so that a sheet's list does not count as nested in the screen's scroll view.
const ScrollViewContext = (ScrollView as typeof ScrollView & { Context: Context<null> }).Context;

/**
 * React Native's `Modal` is a view controller, and UIKit refuses to present another while one is being
 * dismissed. A plain view lets a closing menu open a dialog, a picker or the share sheet.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <FullWindowOverlay>
      <View
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <ScrollViewContext value={null}>{children}</ScrollViewContext>
      </View>
    </FullWindowOverlay>
  );
}
