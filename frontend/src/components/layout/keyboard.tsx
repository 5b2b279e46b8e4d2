import type { PropsWithChildren } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView as AvoidingView,
  KeyboardAwareScrollView as AwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/contexts/screen-layout';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Room below the focused field for its error and the submit button.
const FIELD_CLEARANCE = 110;

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });

export function KeyboardAvoidingView({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  // The content already clears the home indicator, which the keyboard covers.
  const offset = -useSafeAreaInsets().bottom;
  return (
    <AvoidingView
      keyboardVerticalOffset={offset}
      behavior="padding"
      enabled={isEnabled}
      style={styles.container}
    >
      {children}
    </AvoidingView>
  );
}

/** A screen with a footer shrinks as a whole instead. */
export function KeyboardAwareScrollView(props: ScrollViewProps) {
  const { hasFooter } = useScreenLayout();
  return <AwareScrollView enabled={!hasFooter} bottomOffset={FIELD_CLEARANCE} {...props} />;
}
