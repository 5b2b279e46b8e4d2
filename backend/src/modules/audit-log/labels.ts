import { resources } from './targets';

/** By operation id; `{}` stands for the resource's noun. */
const ACTION_LABELS: Partial<Record<string, string>> = {
  approveUser: 'Aprobó una solicitud',
  approveUsers: 'Aprobó una solicitud en lote',
  rejectUser: 'Rechazó una solicitud',
  acceptChangeRequest: 'Aceptó un cambio de datos',
  declineChangeRequest: 'Rechazó un cambio de datos',
  suspendUser: 'Suspendió una cuenta',
  reinstateUser: 'Reactivó una cuenta',
  grantAdminRole: 'Dio permisos de administración',
  revokeAdminRole: 'Quitó permisos de administración',
  exportUsers: 'Exportó la lista de miembros',
  importStudentRecords: 'Importó un archivo al padrón',
  deleteStudentRecord: 'Eliminó un registro del padrón',
  undoRecordImport: 'Deshizo una importación del padrón',
  hideContent: 'Ocultó {}',
  restoreContent: 'Restauró {}',
  dismissReports: 'Descartó los reportes sobre {}',
  cancelEvent: 'Canceló un evento',
  exportGuests: 'Exportó la lista de asistentes',
  checkInByCode: 'Registró un ingreso con credencial',
  checkInMember: 'Registró un ingreso',
  undoCheckIn: 'Anuló un ingreso',
  publishAlbum: 'Publicó un álbum',
  addPhoto: 'Agregó una foto',
  createTeam: 'Agregó un equipo',
  createMatch: 'Agregó un partido',
  createSchedule: 'Sorteó las fechas de un torneo',
};

/** By the first word of an operation id. */
const VERB_LABELS: Partial<Record<string, string>> = {
  create: 'Creó {}',
  update: 'Editó {}',
  delete: 'Eliminó {}',
};

export function getActionLabel({
  action,
  method,
  resource,
}: {
  action: string;
  method: string;
  resource: string | null;
}): string {
  const label =
    ACTION_LABELS[action] ??
    VERB_LABELS[action.replace(/[A-Z].*/, '')] ??
    (method === 'GET' ? 'Exportó datos de {}' : 'Hizo un cambio en {}');
  return label.replace('{}', resources[resource ?? '']?.noun ?? 'un elemento de la comunidad');
}
