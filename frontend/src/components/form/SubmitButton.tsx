import { Button, type ButtonProps } from '@/components/ui/Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  form: { submitForm: () => void; isSubmitting: boolean };
}

export function SubmitButton({ form, ...props }: SubmitButtonProps) {
  return <Button onPress={form.submitForm} isBusy={form.isSubmitting} requiresNetwork {...props} />;
}
