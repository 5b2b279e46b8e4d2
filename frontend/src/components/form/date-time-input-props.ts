export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty while unset. */
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}
