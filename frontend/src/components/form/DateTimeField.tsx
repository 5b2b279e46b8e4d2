import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { useSchool } from '@/store/settings';
import {
  convertToInstant,
  convertToWallClock,
  isSameWallClock,
  type WallClockTime,
} from '@/utils/time-zones';

import { DateTimeInput } from './DateTimeInput';
import { FieldFrame, type FieldProps } from './Field';

const MIN_DATE_WIDTH = 165;
const MIN_TIME_WIDTH = 145;

/** A calendar date; the field's value is `YYYY-MM-DD`. */
export function DateField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        mode="date"
        label={label}
        value={field.value ?? ''}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}

/** A date and time entered in the school's time zone; the field's value is an instant, or null. */
export function DateTimeField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const { fontScale } = useWindowDimensions();
  const { timeZone } = useSchool();
  const { field, fieldState } = useController({ control: form.control, name });
  const instant: string | null = field.value ?? null;
  // The parts as typed, which may be incomplete; they show until the form sets another value.
  const [entry, setEntry] = useState<WallClockTime & { instant: string | null }>({
    date: '',
    time: '',
    instant: null,
  });
  const wallClock =
    instant && instant !== entry.instant ? convertToWallClock(instant, timeZone) : entry;

  function changeWallClock(changes: Partial<WallClockTime>) {
    const parts = { ...wallClock, ...changes };
    const newInstant =
      /^[1-9]/.test(parts.date) && parts.time ? convertToInstant(parts, timeZone) : null;
    setEntry({ ...parts, instant: newInstant });
    field.onChange(newInstant);
  }

  const zoneHint = isSameWallClock(instant ?? new Date().toISOString(), timeZone)
    ? undefined
    : 'En la hora del colegio.';
  return (
    <FieldFrame label={label} hint={hint ?? zoneHint} errorMessage={fieldState.error?.message}>
      <Row canWrap>
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}>
          <DateTimeInput
            mode="date"
            label={`${label}: fecha`}
            value={wallClock.date}
            onChange={(date) => changeWallClock({ date })}
            isInvalid={fieldState.invalid}
          />
        </View>
        <View style={{ flexGrow: 2, flexShrink: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}>
          <DateTimeInput
            mode="time"
            label={`${label}: hora`}
            value={wallClock.time}
            onChange={(time) => changeWallClock({ time })}
            isInvalid={fieldState.invalid}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}
