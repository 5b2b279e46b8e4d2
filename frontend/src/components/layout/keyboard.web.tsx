// A browser resizes the page for its keyboard (see `interactive-widget` in index.html) and scrolls
// the focused field into view, so plain views already avoid the keyboard.
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });

export function KeyboardAvoidingView({ children }: PropsWithChildren) {
  return <View style={styles.container}>{children}</View>;
}
