import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from '@/components/form/Field';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';
import { createStyles } from '@/contexts/theme';

const GAP = 4;
const INPUT_WIDTH = 62;
const MAX_INPUT_FONT_SCALE = 1.4;
const MAX_PRESET_COUNT = 8;

const useStyles = createStyles((colors) => ({
  preset: {
    flex: 1,
    minHeight: metrics.inputHeight,
    justifyContent: 'center',
    borderRadius: metrics.pillRadius,
    backgroundColor: colors.inputBackground,
  },
  selectedPreset: { backgroundColor: colors.primary },
  input: { width: INPUT_WIDTH, paddingHorizontal: 4, textAlign: 'center' },
  filledInput: { borderColor: colors.primaryText },
}));

/** One tap sets a low score; any other is typed. */
export function ScoreField<Input extends FieldValues, Output>({
  form,
  name,
  label,
}: FieldProps<Input, Output>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const score: number | null = field.value ?? null;
  const [isTyping, setIsTyping] = useState(false);
  const presetsWidth = useScreenLayout().contentWidth - 2 * metrics.cardPadding - INPUT_WIDTH;
  const presetCount = Math.min(
    Math.floor(presetsWidth / (metrics.touchTarget + GAP)),
    MAX_PRESET_COUNT,
  );
  const text = score !== null && (isTyping || score >= presetCount) ? String(score) : '';

  function changeText(newText: string) {
    if (!/^\d*$/.test(newText)) return;
    setIsTyping(true);
    field.onChange(newText === '' ? null : Number(newText));
  }

  function selectPreset(preset: number) {
    setIsTyping(false);
    field.onChange(preset);
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <Row gap={GAP}>
        <Row role="radiogroup" aria-label={label} gap={GAP} isFlexible>
          {Array.from({ length: presetCount }, (_value, preset) => (
            <Touchable
              key={preset}
              role="radio"
              aria-checked={preset === score}
              onPress={() => selectPreset(preset)}
              style={[styles.preset, preset === score && styles.selectedPreset]}
            >
              <Text
                variant="subtitle"
                weight="semibold"
                align="center"
                color={preset === score ? 'onPrimary' : 'text'}
              >
                {preset}
              </Text>
            </Touchable>
          ))}
        </Row>
        <TextInput
          aria-label={`${label}: otro marcador`}
          placeholder="Otro"
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          inputMode="numeric"
          value={text}
          onChangeText={changeText}
          isInvalid={fieldState.invalid}
          style={[styles.input, text !== '' && styles.filledInput]}
        />
      </Row>
    </FieldFrame>
  );
}
