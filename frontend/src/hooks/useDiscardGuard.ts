import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { requestConfirmation } from '@/components/ui/Confirmation';

/** Asks before leaving a form with unsaved changes. Leaving from within `onSubmit` does not ask. */
export function useDiscardGuard(form: {
  formState: { isDirty: boolean };
  isSubmitting: boolean;
}): void {
  const navigation = useNavigation();
  usePreventRemove(form.formState.isDirty && !form.isSubmitting, ({ data }) => {
    void requestConfirmation({
      title: '¿Descartar los cambios?',
      message: 'Lo que escribiste no se guardará.',
      confirmLabel: 'Descartar',
      cancelLabel: 'Seguir editando',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
