import type {
  ColumnChoice,
  ImportReport,
  RecordField,
} from '@reencuentro/contracts/student-records';
import { useState } from 'react';

import { FieldFrame } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { getYearOptions } from '@/constants/options';

const FIELD_OPTIONS: Option<RecordField | null>[] = [
  { value: null, label: 'No importar' },
  { value: 'fullName', label: 'Nombre completo' },
  { value: 'givenNames', label: 'Nombres' },
  { value: 'secondGivenName', label: 'Segundo nombre' },
  { value: 'surnames', label: 'Apellidos o primer apellido' },
  { value: 'secondSurname', label: 'Segundo apellido' },
  { value: 'gradYear', label: 'Promoción' },
  { value: 'studentId', label: 'N.º de alumno' },
  { value: 'email', label: 'Correo' },
];

interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

function ChoiceField<Value extends string | number | null>({
  label,
  hint,
  ...sheetProps
}: ChoiceFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <FieldFrame label={label} hint={hint}>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        placeholder="Sin elegir"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

interface ColumnChoiceCardProps {
  report: ImportReport;
  choice: ColumnChoice;
  onChange: (choice: ColumnChoice) => void;
}

export function ColumnChoiceCard({ report, choice, onChange }: ColumnChoiceCardProps) {
  const fields = choice.columns ?? report.columns.map(({ field }) => field);
  const asksForGradYear =
    !fields.includes('gradYear') &&
    (choice.gradYear !== undefined || report.missingFields.includes('gradYear'));

  /** A field belongs to one column, so the column that had it is left out. */
  function assignField(columnIndex: number, newField: RecordField | null) {
    const columns = fields.map((field) => (field === newField ? null : field));
    columns[columnIndex] = newField;
    onChange({ columns, gradYear: newField === 'gradYear' ? undefined : choice.gradYear });
  }

  return (
    <Card title="Qué hay en cada columna">
      {report.columns.map(
        ({ heading, sample }, index) =>
          Boolean(heading || sample) && (
            <ChoiceField
              key={index}
              label={heading || `Columna ${index + 1}`}
              hint={sample ? `Por ejemplo: ${sample}` : undefined}
              options={FIELD_OPTIONS}
              value={fields[index]}
              onSelect={(field) => assignField(index, field)}
            />
          ),
      )}
      {asksForGradYear && (
        <ChoiceField
          label="Promoción de todo el archivo"
          hint="Si ninguna columna trae el año de egreso."
          options={getYearOptions()}
          value={choice.gradYear}
          onSelect={(gradYear) => onChange({ ...choice, gradYear })}
        />
      )}
    </Card>
  );
}
