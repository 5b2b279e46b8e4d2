import { MAX_REASON_LENGTH, reasonSchema } from '@reencuentro/contracts/admin-users';

import { TextField } from '@/components/form/TextField';
import { Dialog } from '@/components/ui/Dialog';
import { useApiForm } from '@/hooks/useApiForm';

interface ReasonDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonDialog({ confirmLabel, onConfirm, ...dialogProps }: ReasonDialogProps) {
  const form = useApiForm({
    schema: reasonSchema,
    async onSubmit({ reason }) {
      await onConfirm(reason);
      dialogProps.onClose();
    },
  });
  return (
    <Dialog
      {...dialogProps}
      confirmButton={{
        label: confirmLabel,
        variant: 'danger',
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <TextField form={form} name="reason" label="Motivo" multiline maxLength={MAX_REASON_LENGTH} />
    </Dialog>
  );
}
