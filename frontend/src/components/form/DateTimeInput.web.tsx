import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { metrics } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

import { type DateTimeInputProps, getPickerValueProps } from './date-time-input-props';
import { PickerValue } from './PickerButton';

const styles = StyleSheet.create({ value: { pointerEvents: 'none' }, invisible: { opacity: 0 } });

/**
 * The browser's date or time picker. It follows the browser's language instead of the page's, so the
 * value in Spanish covers it until it has the focus.
 */
export function DateTimeInput({ mode, label, value, onChange, isInvalid }: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        // Limits the year to four digits.
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          padding: '0 14px 0 18px',
          borderRadius: metrics.inputHeight / 2,
          border: `1.5px solid ${isInvalid ? colors.error : 'transparent'}`,
          outlineColor: isInvalid ? colors.error : undefined,
          background: colors.inputBackground,
          color: colors.text,
          colorScheme: scheme,
          font: `16px ${fontFamilies.regular}`,
        }}
      />
      <View aria-hidden style={[styles.value, isFocused && styles.invisible]}>
        <PickerValue {...getPickerValueProps(mode, value)} isInvalid={isInvalid} />
      </View>
    </View>
  );
}
