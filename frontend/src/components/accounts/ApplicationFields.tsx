import type { applicationSchema } from '@reencuentro/contracts/accounts';
import type { PropsWithChildren } from 'react';
import type { Path } from 'react-hook-form';
import type { z } from 'zod';

import type { FieldProps } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { countryOptions, getYearOptions } from '@/constants/options';

type Application = z.input<typeof applicationSchema>;

/** The fields that an administrator reviews; `children` go after the name. */
export function ApplicationFields<Input extends Application, Output>({
  form,
  children,
}: PropsWithChildren<Pick<FieldProps<Input, Output>, 'form'>>) {
  const bindField = (name: keyof Application) => ({ form, name: name as Path<Input> });
  return (
    <>
      <TextField
        {...bindField('fullName')}
        label="Nombre completo"
        placeholder="Nombres y apellidos"
        autoComplete="name"
        autoCapitalize="words"
      />
      {children}
      <SelectField
        {...bindField('gradYear')}
        label="Año de egreso"
        placeholder="Elige tu promoción"
        options={getYearOptions()}
      />
      <SelectField
        {...bindField('country')}
        label="País"
        placeholder="Elige dónde vives"
        options={countryOptions}
      />
      <TextField
        {...bindField('city')}
        label="Ciudad"
        placeholder="Tu ciudad actual"
        autoCapitalize="words"
      />
      <TextField
        {...bindField('studentId')}
        label="N.º de alumno (opcional)"
        hint="Si lo recuerdas, ayuda a verificarte más rápido."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </>
  );
}
