import { formatDate } from '@/utils/dates';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty while unset. */
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

/** The text and the icon of a closed date or time input. */
export function getPickerValueProps(mode: DateTimeInputProps['mode'], value: string) {
  return {
    valueText: (value && mode === 'date' ? formatDate(value, 'd MMM yyyy') : value) || undefined,
    icon: mode === 'date' ? 'calendar' : 'clock',
  } as const;
}
