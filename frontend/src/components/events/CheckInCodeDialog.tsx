import { checkInCodeSchema } from '@reencuentro/contracts/check-ins';

import { TextField } from '@/components/form/TextField';
import { Dialog } from '@/components/ui/Dialog';
import { useApiForm } from '@/hooks/useApiForm';

interface CheckInCodeDialogProps {
  onSubmit: (code: string) => Promise<void>;
  onClose: () => void;
}

export function CheckInCodeDialog({ onSubmit, onClose }: CheckInCodeDialogProps) {
  const form = useApiForm({
    schema: checkInCodeSchema,
    onSubmit: ({ code }) => onSubmit(code).then(onClose),
  });
  return (
    <Dialog
      title="Ingreso con código"
      message="Escribe el código que aparece bajo el QR de la credencial."
      confirmButton={{ label: 'Registrar', isBusy: form.isSubmitting, onPress: form.submitForm }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="code"
        label="Código"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </Dialog>
  );
}
