import type { ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { metrics } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/theme';

export interface TextInputProps extends NativeTextInputProps {
  isInvalid?: boolean;
  /** Drawn over the ends of the pill. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

/** The filled pill of every input, also of those that open a picker. */
export const useInputStyles = createStyles((colors) => ({
  pill: {
    minHeight: metrics.inputHeight,
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: metrics.inputHeight / 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.inputBackground,
  },
  // Safari on iOS zooms the page when a focused input's font is below 16.
  text: {
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  invalid: { borderColor: colors.error },
}));

const useStyles = createStyles(() => ({
  multiline: {
    minHeight: 120,
    textAlignVertical: 'top',
    // A phone's input grows with its text by default.
    ...Platform.select({ web: { fieldSizing: 'content', maxHeight: 360 } }),
  },
  withLeading: { paddingLeft: 50 },
  withTrailing: { paddingRight: 52 },
  leading: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 20,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: 6, justifyContent: 'center' },
}));

export function TextInput({ isInvalid, leading, trailing, style, ...props }: TextInputProps) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View>
      <NativeTextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        keyboardAppearance={scheme}
        style={[
          inputStyles.pill,
          inputStyles.text,
          isInvalid && inputStyles.invalid,
          // Inline, to override the page's `:focus-visible` rule.
          isInvalid && { outlineColor: colors.error, outlineOffset: -1 },
          props.multiline && styles.multiline,
          Boolean(leading) && styles.withLeading,
          Boolean(trailing) && styles.withTrailing,
          style,
        ]}
        {...props}
      />
      {leading && <View style={styles.leading}>{leading}</View>}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
