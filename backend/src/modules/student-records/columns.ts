// Recognizes the header row and what each column holds.
import type { ImportReport, RecordField } from '@reencuentro/contracts/student-records';

import { normalizeKey } from './record-keys';

export const MAX_HEADER_ROW_INDEX = 50;

export type ColumnFields = (RecordField | null)[];

// Headings without spaces, accents or filler words. An earlier pattern of a field beats a later one.
const HEADING_PATTERNS: Record<RecordField, RegExp[]> = {
  fullName: [
    /^(nombres?completos?|fullname|nombres?apellidos?(completos)?|apellidos?nombres?(completos)?|(lastname|surname)(first)?name)$/,
    /^(names?|student|(ex)?alumn[oai]s?|estudiantes?|egresad[oa]s?|graduad[oa]s?)$/,
  ],
  givenNames: [/^((primer|1er)?nombres?(pila|1)?|(first|given|fore)names?)$/, /^first$/],
  secondGivenName: [/^((segundo|2do|otros)nombres?|nombre2|middlenames?)$/],
  surnames: [
    /^((primer|1er)?apellidos?1?|(apellido|ape?)?paterno|(last|family|sur|paternalsur|firstsur)names?)$/,
    /^last$/,
  ],
  secondSurname: [
    /^((segundo|2do|2o?)apellido|apellido2|(apellido|ape?)?materno|(second|maternal)(sur|last)name)$/,
  ],
  gradYear: [
    /^((ano|anio)?(promocion|promo|generacion|egreso|graduacion|licenciatura)|grad(uation|uating)?year|yeargraduat(ion|ed)|class(year)?|graduatingclass)$/,
    /^(fecha(egreso|graduacion)|graduation(date)?|cohorte?)$/,
    /^(ano|anio|year|clase)$/,
  ],
  studentId: [
    /^((n|no|nro|num|numero)?(matricula|legajo|expediente|carnet?)|(n|no|nro|num|numero|id|codigo|cod|clave)(alumno|estudiante|estudiantil|control)|(student|enrollment)(id|number|no))$/,
    /^(id|codigo|clave)$/,
  ],
  email: [/^(direccion)?(correo(electronico)?|e?mail)(address|personal|contacto|principal|1)?$/],
};

const FILLER_WORD_PATTERN = /\b(de|del|la|el|y|of|the|[sae])\b/g;
const OWNER_PATTERN = /^student|((ex)?alumn[oa]s?|estudiantes?|egresad[oa]s?|student)$/;

function recognizeHeading(heading: string): { field: RecordField; rank: number } | undefined {
  const key = normalizeKey(heading.slice(0, 100).replace(/\(.*?\)/g, ''))
    .replace(FILLER_WORD_PATTERN, '')
    .replaceAll(' ', '');
  for (const text of [key, key.replace(OWNER_PATTERN, '')]) {
    for (const [field, patterns] of Object.entries(HEADING_PATTERNS)) {
      const rank = patterns.findIndex((pattern) => pattern.test(text));
      if (rank >= 0) return { field: field as RecordField, rank };
    }
  }
  return undefined;
}

function detectFields(headings: string[]): ColumnFields {
  const matches = headings.map(recognizeHeading);
  const fields = matches.map((match, index) => {
    if (!match) return null;
    // Of two equally good columns the first address is taken; any other field is left to a person.
    const hasCompetitor = matches.some(
      (other, otherIndex) =>
        other?.field === match.field &&
        other.rank <= match.rank &&
        (match.field === 'email' ? otherIndex < index : otherIndex !== index),
    );
    return hasCompetitor ? null : match.field;
  });
  // `Nombre` and `Name` are the whole name, or only the given names beside a column of surnames.
  const hasSurnames = matches.some((match) => match?.field === 'surnames');
  if (fields.includes('fullName') && fields.includes('givenNames')) {
    return fields.map((field) => (hasSurnames && field === 'fullName' ? null : field));
  }
  return fields.map((field, index) => {
    if (field === 'givenNames' && !hasSurnames) return 'fullName';
    return field === 'fullName' && hasSurnames && matches[index]?.rank !== 0 ? 'givenNames' : field;
  });
}

/** The first of the top rows that names the most fields. */
export function findHeader(rows: string[][]) {
  const [header] = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((cells, rowIndex) => {
      const fields = detectFields(cells);
      return {
        rowIndex,
        fields,
        fieldCount: fields.filter(Boolean).length,
        cellCount: cells.filter(Boolean).length,
      };
    })
    .filter(({ fieldCount }) => fieldCount > 0)
    .sort(
      (first, second) => second.fieldCount - first.fieldCount || second.cellCount - first.cellCount,
    );
  return header;
}

export function listMissingFields(
  fields: ColumnFields,
  hasDefaultGradYear: boolean,
): ImportReport['missingFields'] {
  const hasName =
    fields.includes('fullName') || (fields.includes('givenNames') && fields.includes('surnames'));
  const hasGradYear = fields.includes('gradYear') || hasDefaultGradYear;
  return [...(hasName ? [] : ['fullName' as const]), ...(hasGradYear ? [] : ['gradYear' as const])];
}
