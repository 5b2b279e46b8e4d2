import {
  MAX_POLL_DAYS,
  MAX_POLL_OPTIONS,
  MIN_POLL_OPTIONS,
  type NewPoll,
} from '@reencuentro/contracts/polls';
import { useState } from 'react';

import { FieldFrame } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { TextInput } from '@/components/ui/TextInput';
import { formatCount } from '@/utils/text';

const DURATION_OPTIONS = Array.from({ length: MAX_POLL_DAYS }, (_value, index) => ({
  value: index + 1,
  label: formatCount(index + 1, 'día'),
}));

interface PollEditorProps {
  poll: NewPoll;
  errors: Record<string, string | undefined>;
  onChange: (poll: NewPoll | undefined) => void;
}

export function PollEditor({ poll, errors, onChange }: PollEditorProps) {
  const [isChoosingDuration, setIsChoosingDuration] = useState(false);
  const { options, durationDays } = poll;
  const setOptions = (newOptions: string[]) => onChange({ durationDays, options: newOptions });

  return (
    <Card title="Encuesta">
      {options.map((option, index) => {
        const label = `Opción ${index + 1}`;
        const errorMessage =
          errors[`poll.options.${index}`] ??
          (index === options.length - 1 ? errors['poll.options'] : undefined);
        return (
          <FieldFrame key={index} label={label} errorMessage={errorMessage}>
            <TextInput
              aria-label={label}
              value={option}
              isInvalid={errorMessage !== undefined}
              onChangeText={(text) =>
                setOptions(
                  options.map((other, otherIndex) => (otherIndex === index ? text : other)),
                )
              }
              trailing={
                options.length > MIN_POLL_OPTIONS && (
                  <IconButton
                    icon="x"
                    label={`Quitar opción ${index + 1}`}
                    onPress={() =>
                      setOptions(options.filter((_other, otherIndex) => otherIndex !== index))
                    }
                  />
                )
              }
            />
          </FieldFrame>
        );
      })}
      <FieldFrame label="Duración">
        <PickerButton
          label="Duración"
          valueText={formatCount(durationDays, 'día')}
          onPress={() => setIsChoosingDuration(true)}
        />
      </FieldFrame>
      <ButtonRow
        buttons={[
          options.length < MAX_POLL_OPTIONS && {
            label: 'Agregar opción',
            variant: 'outline',
            size: 'small',
            onPress: () => setOptions([...options, '']),
          },
          {
            label: 'Quitar encuesta',
            variant: 'danger',
            size: 'small',
            onPress: () => onChange(undefined),
          },
        ]}
      />
      {isChoosingDuration && (
        <SelectSheet
          title="Duración"
          options={DURATION_OPTIONS}
          value={durationDays}
          onSelect={(days) => onChange({ options, durationDays: days })}
          onClose={() => setIsChoosingDuration(false)}
        />
      )}
    </Card>
  );
}
