import type { Readable } from 'node:stream';

import type { UserFilters } from '@reencuentro/contracts/admin-users';
import { getCountryName } from '@reencuentro/contracts/countries';
import type { FastifyReply } from 'fastify';

import type { AppContext } from '#context';
import { type CsvColumns, streamCsv } from '#http/csv';
import { iterateRows } from '#http/pagination';
import type { UserRow } from '#modules/accounts/queries';
import { formatSchoolTime } from '#modules/school/time';

import { selectFilteredUsers, userKeysets } from './lists';

const statusLabels = {
  pending: 'Pendiente',
  approved: 'Activa',
  rejected: 'Rechazada',
  suspended: 'Suspendida',
};

export function exportUsers(
  context: AppContext,
  reply: FastifyReply,
  filters: UserFilters,
): Readable {
  const columns: CsvColumns<UserRow> = {
    'Nombre completo': ({ fullName }) => fullName,
    Promoción: ({ gradYear }) => gradYear,
    'N.º de socio': ({ memberNumber }) => memberNumber,
    'N.º de alumno': ({ studentId }) => studentId,
    Correo: ({ email }) => email,
    'Correo confirmado': ({ isEmailConfirmed }) => (isEmailConfirmed ? 'Sí' : 'No'),
    Teléfono: ({ phone }) => phone,
    País: ({ country }) => country && getCountryName(country),
    Ciudad: ({ city }) => city,
    Carrera: ({ career }) => career,
    Empresa: ({ company }) => company,
    Cargo: ({ jobTitle }) => jobTitle,
    'Estado de la cuenta': ({ status }) => statusLabels[status],
    Rol: ({ role }) => (role === 'admin' ? 'Administración' : 'Miembro'),
    'Fecha de registro': ({ createdAt }) => formatSchoolTime(context, createdAt, 'yyyy-MM-dd'),
  };
  const rows = iterateRows(selectFilteredUsers(context.database, filters), userKeysets.name);
  return streamCsv(reply, 'miembros.csv', columns, rows);
}
