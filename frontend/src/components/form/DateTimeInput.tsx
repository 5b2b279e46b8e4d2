import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useTheme } from '@/contexts/theme';

import { type DateTimeInputProps, getPickerValueProps } from './date-time-input-props';
import { PickerButton } from './PickerButton';

const valuePatterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system's date or time picker: a dialog on Android, a sheet on iOS. */
export function DateTimeInput({ mode, label, value, onChange, isInvalid }: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  const [sheetDate, setSheetDate] = useState<Date>();

  function commitDate(date: Date) {
    onChange(format(date, valuePatterns[mode]));
    setSheetDate(undefined);
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = value
      ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`)
      : new Date();
    if (Platform.OS !== 'android') return setSheetDate(initialDate);
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => commitDate(date),
    });
  }

  return (
    <>
      <PickerButton
        label={label}
        {...getPickerValueProps(mode, value)}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {sheetDate && (
        <Sheet title={label} onClose={() => setSheetDate(undefined)}>
          <Column align="center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale="es"
              themeVariant={scheme}
              accentColor={colors.primaryText}
              value={sheetDate}
              onValueChange={(_event, date) => setSheetDate(date)}
            />
          </Column>
          <Button label="Listo" onPress={() => commitDate(sheetDate)} />
        </Sheet>
      )}
    </>
  );
}
