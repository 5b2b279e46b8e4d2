import { MAX_BIO_LENGTH, profileUpdateSchema } from '@reencuentro/contracts/accounts';
import type { User } from '@reencuentro/contracts/users';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { PhotoField } from '@/components/form/PhotoField';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { countryOptions, getYearOptions } from '@/constants/options';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/navigation/useGoBack';
import { saveProfile } from '@/store/members';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

/** The schema drops the fields of `user` that cannot be edited. */
function getDefaultValues(user: User) {
  return {
    ...user,
    fullName: user.requestedFullName ?? user.fullName,
    gradYear: user.requestedGradYear ?? user.gradYear ?? undefined,
    country: user.country ?? undefined,
    city: user.city ?? undefined,
  };
}

function getReviewHint(isInReview: boolean, verifiedValue: string | number): string {
  return isInReview
    ? `Cambio en revisión. Mientras tanto se muestra «${verifiedValue}».`
    : 'Si lo cambias, la oficina de exalumnos lo revisará antes de mostrarlo.';
}

export function EditProfileScreen() {
  const user = useCurrentUser();
  const goBack = useGoBack();
  const [defaultValues] = useState<Record<string, unknown>>(() => getDefaultValues(user));
  const form = useApiForm({
    schema: profileUpdateSchema,
    defaultValues,
    async onSubmit(values) {
      // Sending only the changes keeps what another device saved meanwhile.
      const changes = Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== defaultValues[name]),
      );
      await saveProfile(changes);
      const needsReview = 'fullName' in changes || 'gradYear' in changes;
      showToast(
        needsReview
          ? 'Perfil guardado. La oficina revisa los cambios de nombre y promoción.'
          : 'Perfil guardado',
      );
      goBack();
    },
  });
  useDiscardGuard(form);

  function renderSwitch(name: 'sharesEmail' | 'sharesPhone', label: string, description?: string) {
    return (
      <Controller
        control={form.control}
        name={name}
        render={({ field: { value = false, onChange } }) => (
          <SwitchRow label={label} description={description} value={value} onChange={onChange} />
        )}
      />
    );
  }

  return (
    <Screen title="Editar perfil" footer={<SubmitButton form={form} label="Guardar" />}>
      <ScrollContent>
        <Card gap={16}>
          <PhotoField
            form={form}
            name="photoKey"
            label="Foto de perfil"
            hint="También aparece en tu credencial."
            shape="avatar"
            savedPhoto={
              user.photoKey && user.photoUrl ? { key: user.photoKey, url: user.photoUrl } : null
            }
          />
          <TextField
            form={form}
            name="fullName"
            label="Nombre completo"
            hint={getReviewHint(user.requestedFullName !== null, user.fullName)}
            autoComplete="name"
            autoCapitalize="words"
          />
          <TextField
            form={form}
            name="bio"
            label="Sobre mí"
            placeholder="¿Qué ha sido de ti desde el colegio?"
            maxLength={MAX_BIO_LENGTH}
            multiline
          />
        </Card>
        {user.gradYear !== null && (
          <Card title="En el colegio" gap={16}>
            <SelectField
              form={form}
              name="gradYear"
              label="Año de egreso"
              hint={getReviewHint(user.requestedGradYear !== null, user.gradYear)}
              options={getYearOptions()}
            />
            <TextField
              form={form}
              name="nickname"
              label="Apodo"
              placeholder="¿Cómo te decían?"
              autoCapitalize="words"
            />
            <TextField
              form={form}
              name="nameAtSchool"
              label="Nombre en el colegio"
              hint="Si era distinto, también podrán encontrarte por él."
              autoCapitalize="words"
            />
          </Card>
        )}
        <Card title="Hoy" gap={16}>
          <TextField form={form} name="career" label="Carrera" placeholder="Lo que estudiaste" />
          <TextField form={form} name="jobTitle" label="Cargo" placeholder="A qué te dedicas" />
          <TextField
            form={form}
            name="company"
            label="Empresa"
            placeholder="Dónde trabajas"
            autoCapitalize="words"
          />
          <SelectField form={form} name="country" label="País" options={countryOptions} />
          <TextField form={form} name="city" label="Ciudad" autoCapitalize="words" />
        </Card>
        <Card title="Contacto">
          <TextField
            form={form}
            name="phone"
            label="Teléfono"
            hint="Empieza con + y el código del país."
            inputMode="tel"
            autoComplete="tel"
          />
          {renderSwitch('sharesPhone', 'Mostrar mi teléfono a mis conexiones')}
          {renderSwitch('sharesEmail', 'Mostrar mi correo a mis conexiones', user.email)}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
