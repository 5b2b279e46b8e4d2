import { requestConfirmation } from '@/components/ui/Confirmation';
import { signOut } from '@/store/session-actions';

export async function confirmSignOut(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: '¿Cerrar sesión?',
    message: 'Se borrarán de este dispositivo tus borradores y los datos guardados.',
    confirmLabel: 'Cerrar sesión',
  });
  if (isConfirmed) signOut();
}
