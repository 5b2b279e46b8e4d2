import { type Opportunity, opportunityFieldsSchema } from '@reencuentro/contracts/opportunities';

import { DateField } from '@/components/form/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { useApiForm } from '@/hooks/useApiForm';
import { updateOpportunity } from '@/store/opportunities';
import { showToast } from '@/utils/toast';

import { suggestExpiryDate } from './expiry';

const renewalSchema = opportunityFieldsSchema.pick({ expiresAt: true });

export function RenewDialog({
  opportunity: { id, expiresAt, isExpired },
  onClose,
}: {
  opportunity: Opportunity;
  onClose: () => void;
}) {
  const form = useApiForm({
    schema: renewalSchema,
    defaultValues: { expiresAt: suggestExpiryDate(isExpired ? undefined : expiresAt) },
    async onSubmit(changes) {
      await updateOpportunity(id, changes);
      showToast('Oportunidad renovada');
      onClose();
    },
  });
  return (
    <Dialog
      title="Renovar oportunidad"
      message="La comunidad la verá hasta el final del día que elijas."
      confirmButton={{
        label: 'Renovar',
        requiresNetwork: true,
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
      }}
      onClose={onClose}
    >
      <DateField form={form} name="expiresAt" label="Vigente hasta el" />
    </Dialog>
  );
}
