import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

import type { ViewerContext } from '#context';
import { type CsvColumns, streamCsv } from '#http/csv';
import { formatSchoolTime } from '#modules/school/time';

import { type GuestRow, listAllGuestRows } from './guests';

const answerLabels = { going: 'Asistiré', maybe: 'Tal vez', no: 'No iré' };

export async function exportGuests(
  context: ViewerContext,
  reply: FastifyReply,
  eventId: string,
): Promise<Readable> {
  const columns: CsvColumns<GuestRow> = {
    Nombre: ({ member }) => member.fullName,
    Promoción: ({ member }) => member.gradYear,
    'N.º de socio': ({ memberNumber }) => memberNumber,
    Correo: ({ email }) => email,
    Respuesta: ({ answer }) => (answer ? answerLabels[answer] : 'Sin respuesta'),
    Ingreso: ({ checkedInAt }) =>
      checkedInAt && formatSchoolTime(context, checkedInAt, 'yyyy-MM-dd HH:mm'),
    Observación: ({ status }) => (status === 'suspended' ? 'Cuenta suspendida' : null),
  };
  return streamCsv(reply, 'asistentes.csv', columns, await listAllGuestRows(context, eventId));
}
