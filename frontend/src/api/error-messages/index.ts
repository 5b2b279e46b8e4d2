import { RequestError, type RequestErrorCode } from '@/api/request-error';

import { accountErrorMessages } from './accounts';
import { albumErrorMessages } from './albums';
import { connectionErrorMessages } from './connections';
import { eventErrorMessages } from './events';
import { mediaErrorMessages } from './media';
import { memberErrorMessages } from './members';
import { moderationErrorMessages } from './moderation';
import { opportunityErrorMessages } from './opportunities';
import { postErrorMessages } from './posts';
import { studentRecordErrorMessages } from './student-records';
import { tournamentErrorMessages } from './tournaments';

const SUSPENSION_MESSAGE = 'Tu cuenta está suspendida. Te enviamos el motivo por correo.';

const errorMessages: Record<RequestErrorCode, string> = {
  offline: 'No hay conexión. Revisa tu red e inténtalo de nuevo.',
  cancelled: 'Se canceló la operación.',
  invalid_input: 'Revisa los datos e inténtalo de nuevo.',
  unauthenticated: 'Tu sesión terminó. Inicia sesión de nuevo.',
  account_not_approved: 'Tu solicitud aún no está aprobada.',
  forbidden: 'No tienes permiso para hacer esto.',
  not_found: 'Este contenido ya no está disponible.',
  version_conflict: 'Los datos cambiaron mientras los revisabas. Míralos de nuevo.',
  payload_too_large: 'El archivo es demasiado grande.',
  unsupported_media_type: 'No podemos leer este tipo de archivo.',
  rate_limited: 'Demasiados intentos. Vuelve a intentarlo más tarde.',
  internal_error: 'Algo salió mal. Inténtalo de nuevo.',
  service_unavailable: 'El servicio no está disponible ahora. Inténtalo en unos minutos.',
  ...accountErrorMessages,
  ...connectionErrorMessages,
  ...memberErrorMessages,
  ...eventErrorMessages,
  ...albumErrorMessages,
  ...opportunityErrorMessages,
  ...tournamentErrorMessages,
  ...studentRecordErrorMessages,
  ...moderationErrorMessages,
  ...mediaErrorMessages,
  ...postErrorMessages,
};

/** A newer server may send a code that this build does not know. */
export function getMessageForCode(code: string): string {
  return (errorMessages as Partial<Record<string, string>>)[code] ?? errorMessages.internal_error;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return errorMessages.internal_error;
  return error.body?.status === 'suspended' ? SUSPENSION_MESSAGE : getMessageForCode(error.code);
}
