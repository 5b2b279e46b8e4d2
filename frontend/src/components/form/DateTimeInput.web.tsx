import { fontFamilies } from '@/constants/fonts';
import { metrics } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

import type { DateTimeInputProps } from './date-time-input-props';

/** The browser's date or time picker. */
export function DateTimeInput({ mode, label, value, onChange, isInvalid }: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      // Limits the year to four digits.
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: metrics.inputHeight,
        padding: '0 14px 0 18px',
        borderRadius: metrics.inputHeight / 2,
        border: `1.5px solid ${isInvalid ? colors.error : 'transparent'}`,
        background: colors.inputBackground,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${fontFamilies.regular}`,
      }}
    />
  );
}
