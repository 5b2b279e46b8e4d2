import type { PropsWithChildren } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView as AvoidingView,
  KeyboardAwareScrollView as AwareScrollView,
} from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Room below the focused field for its error and the submit button.
const FIELD_CLEARANCE = 110;

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });

export function KeyboardAvoidingView({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  return (
    <AvoidingView behavior="padding" enabled={isEnabled} style={styles.container}>
      {children}
    </AvoidingView>
  );
}

export function KeyboardAwareScrollView({
  isEnabled,
  ...props
}: ScrollViewProps & { isEnabled: boolean }) {
  return <AwareScrollView enabled={isEnabled} bottomOffset={FIELD_CLEARANCE} {...props} />;
}
