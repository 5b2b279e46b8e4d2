import {
  MAX_REPORT_DETAILS_LENGTH,
  moderationEndpoints,
  type Target,
} from '@reencuentro/contracts/moderation';
import { createOptionalParagraphSchema } from '@reencuentro/contracts/text';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { callApi } from '@/api/client';
import { FieldFrame } from '@/components/form/Field';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/utils/toast';

import { targetLabels } from './target-labels';

const CATEGORIES = [
  'Spam o estafa',
  'Acoso, odio o amenazas',
  'Contenido sexual o violento',
  'Pone en riesgo a un menor',
  'Suplantación o datos privados',
  'Otro motivo',
];

const formSchema = z.object({
  category: z.enum(CATEGORIES),
  details: createOptionalParagraphSchema(MAX_REPORT_DETAILS_LENGTH),
});

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: metrics.touchTarget,
    paddingVertical: 6,
  },
});

export function ReportSheet({ target, onClose }: { target: Target; onClose: () => void }) {
  const form = useApiForm({
    schema: formSchema,
    async onSubmit({ category, details }) {
      const reason = details ? `${category}: ${details}` : category;
      await callApi(moderationEndpoints.createReport, { body: { ...target, reason } });
      onClose();
      showToast('Gracias. La oficina revisará tu reporte.');
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'category' });

  function renderCategory(category: string) {
    const isSelected = category === field.value;
    return (
      <Touchable
        key={category}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(category)}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'check-circle-fill' : 'circle'}
          color={isSelected ? 'primaryText' : 'secondaryText'}
        />
        <Column isFlexible>
          <Text weight={isSelected ? 'semibold' : 'regular'}>{category}</Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <Sheet title={`Reportar ${targetLabels[target.targetType].toLowerCase()}`} onClose={onClose}>
      <Text color="secondaryText">Solo la oficina de exalumnos sabrá que fuiste tú.</Text>
      <FieldFrame label="Motivo" errorMessage={fieldState.error && 'Elige un motivo.'}>
        <Column role="radiogroup" aria-label="Motivo">
          {CATEGORIES.map(renderCategory)}
        </Column>
      </FieldFrame>
      <TextField
        form={form}
        name="details"
        label="Detalles (opcional)"
        placeholder="Cuéntanos qué pasó"
        multiline
        maxLength={MAX_REPORT_DETAILS_LENGTH}
      />
      <SubmitButton form={form} label="Enviar reporte" />
    </Sheet>
  );
}
