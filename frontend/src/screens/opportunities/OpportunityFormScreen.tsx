import {
  MAX_OPPORTUNITY_DESCRIPTION_LENGTH,
  type Opportunity,
  opportunityEndpoints,
  opportunityFieldsSchema,
} from '@reencuentro/contracts/opportunities';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/form/DateTimeField';
import { EntityFormScreen } from '@/components/form/EntityFormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { suggestExpiryDate } from '@/components/opportunities/expiry';
import {
  listTypeOptions,
  opportunityTypes,
  parseOpportunityType,
} from '@/components/opportunities/opportunity-types';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { createOpportunity, opportunityEntity, updateOpportunity } from '@/store/opportunities';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

const typeOptions = listTypeOptions('label');

function OpportunityForm({
  opportunity,
  route,
  navigation,
}: ScreenProps<'OpportunityForm'> & { opportunity?: Opportunity }) {
  const { city } = useCurrentUser();
  const form = useApiForm({
    schema: opportunityFieldsSchema,
    defaultValues: opportunity ?? {
      type: parseOpportunityType(route.params?.type),
      title: '',
      organization: '',
      city: city ?? '',
      description: '',
      contact: '',
      expiresAt: suggestExpiryDate(),
    },
    async onSubmit(fields) {
      const { id } = await (opportunity
        ? updateOpportunity(opportunity.id, fields)
        : createOpportunity(fields));
      showToast(opportunity ? 'Cambios guardados' : 'Oportunidad publicada');
      navigation.popTo('Opportunity', { id });
    },
  });
  useDiscardGuard(form);
  const { value: type, onChange: changeType } = useController({
    control: form.control,
    name: 'type',
  }).field;

  return (
    <>
      <SegmentedControl
        label="Tipo de oportunidad"
        options={typeOptions}
        value={type}
        onChange={changeType}
        isFullWidth
      />
      <Card gap={16}>
        <TextField
          form={form}
          name="title"
          label="Título"
          placeholder={opportunityTypes[type].titleExample}
        />
        <TextField form={form} name="organization" label="Organización" autoCapitalize="words" />
        <TextField form={form} name="city" label="Ciudad" autoCapitalize="words" />
        <TextField
          form={form}
          name="description"
          label="Descripción"
          multiline
          maxLength={MAX_OPPORTUNITY_DESCRIPTION_LENGTH}
        />
      </Card>
      <Card gap={16}>
        <TextField
          form={form}
          name="contact"
          label="Contacto"
          hint="Un correo, un teléfono o un enlace."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <DateField
          form={form}
          name="expiresAt"
          label="Vigente hasta el"
          hint="Después solo tú la verás, y podrás renovarla."
        />
      </Card>
      <SubmitButton form={form} label={opportunity ? 'Guardar' : 'Publicar'} />
    </>
  );
}

export function OpportunityFormScreen(props: ScreenProps<'OpportunityForm'>) {
  const id = props.route.params?.id;
  return (
    <EntityFormScreen
      title={id ? 'Editar oportunidad' : 'Publicar oportunidad'}
      entityType={opportunityEntity}
      endpoint={opportunityEndpoints.getOpportunity}
      id={id}
    >
      {(opportunity) => <OpportunityForm {...props} opportunity={opportunity} />}
    </EntityFormScreen>
  );
}
