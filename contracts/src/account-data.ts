import { z } from 'zod';

import { loginSchema } from './accounts';
import { timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { userSchema } from './users';

/** What the app and the public page tell a person before they delete their account. */
export const DELETION_CONSEQUENCES = [
  'Se borran de inmediato tu perfil, tus publicaciones con sus fotos y videos, tus comentarios, tus conexiones y el resto de tu actividad.',
  'Tu credencial deja de ser válida y pierdes tu número de socio.',
  'Si jugaste en la copa, tu equipo te mostrará como «Exalumno anónimo».',
  'No se puede deshacer. Para volver tendrás que enviar una solicitud nueva.',
];

const dataExportSchema = z.looseObject({ exportedAt: timestampSchema, user: userSchema.loose() });
export type DataExport = z.infer<typeof dataExportSchema>;

export const accountDataEndpoints = {
  exportOwnData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Get everything held about the caller, with one key for each kind of data',
    access: 'authenticated',
    response: dataExportSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/auth/delete-account',
    summary: 'Delete an account, in any status, with all of its data',
    access: 'public',
    body: loginSchema,
  },
} satisfies Endpoints;
