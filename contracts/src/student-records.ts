import { z } from 'zod';

import {
  createPageSchema,
  describeRule,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { identifierSearchQuerySchema } from './members';
import { createOptionalLineSchema } from './text';
import { gradYearQuerySchema } from './users';

export const MAX_IMPORT_ROW_COUNT = 200_000;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_LISTED_PROBLEM_COUNT = 500;

export const studentRecordErrorStatuses = {
  record_columns_missing: 400,
  empty_record_file: 400,
  record_file_too_large: 413,
  unreadable_record_file: 415,
} as const;

const recordValuesSchema = z.object({
  /** Given names first. */
  fullName: z.string(),
  gradYear: z.number(),
  studentId: z.string().nullable(),
  email: z.string().nullable(),
});
export type RecordValues = z.infer<typeof recordValuesSchema>;

const studentRecordSchema = recordValuesSchema.extend({ id: z.string() });
export type StudentRecord = z.infer<typeof studentRecordSchema>;

const recordFieldSchema = z.enum([
  'fullName',
  'givenNames',
  'secondGivenName',
  'surnames',
  'secondSurname',
  'gradYear',
  'studentId',
  'email',
]);
/** What a column of a file holds. */
export type RecordField = z.infer<typeof recordFieldSchema>;

/** The field of each column, in order and separated by commas; a blank ignores its column. */
const columnChoiceSchema = z
  .string()
  .max(1000)
  .transform((text) => text.split(',').map((field) => field || null))
  .pipe(z.array(recordFieldSchema.nullable()))
  .refine(
    (fields) => fields.every((field, index) => !field || fields.indexOf(field) === index),
    describeRule('invalid_input', 'must not name a field twice'),
  );

const importOptionsSchema = z.object({
  /** A bare `?dryRun` is a dry run too. */
  dryRun: z.stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'] }).default(false),
  columns: columnChoiceSchema.optional(),
  /** The class year of every row, for a file that has no such column. */
  gradYear: gradYearQuerySchema.optional(),
  fileName: createOptionalLineSchema(255),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;
/** What the administrator chose where the file is unclear. */
export type ColumnChoice = Pick<ImportOptions, 'columns' | 'gradYear'>;

const rowProblemSchema = z.object({
  /** Null unless the file has several sheets. */
  sheetName: z.string().nullable(),
  /** As a spreadsheet shows it, from 1. */
  rowNumber: z.number(),
  /** The row is skipped, except with `invalid_email`, `invalid_student_id` or `single_word_name`. */
  code: z.enum([
    'missing_name',
    'invalid_name',
    'missing_grad_year',
    'invalid_grad_year',
    'invalid_email',
    'invalid_student_id',
    'single_word_name',
    'repeated_row',
    'unbalanced_quotes',
  ]),
  value: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

const importReportSchema = z.object({
  /** Null for a dry run, and for an import that changed nothing. */
  importId: z.string().nullable(),
  columns: z.array(
    z.object({ heading: z.string(), sample: z.string(), field: recordFieldSchema.nullable() }),
  ),
  /** No row is read until `columns` or `gradYear` supplies these. */
  missingFields: z.array(z.enum(['fullName', 'gradYear'])),
  /** Sheets that hold data but no recognized header. */
  skippedSheetNames: z.array(z.string()),
  addedCount: z.number(),
  /** Existing records that gain a student id or an address, or change their address. */
  updatedCount: z.number(),
  unchangedCount: z.number(),
  skippedCount: z.number(),
  problemCount: z.number(),
  problems: z.array(rowProblemSchema),
  sampleRecords: z.array(recordValuesSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const recordImportSchema = z.object({
  id: z.string(),
  fileName: z.string().nullable(),
  addedCount: z.number(),
  updatedCount: z.number(),
  createdAt: timestampSchema,
});
export type RecordImport = z.infer<typeof recordImportSchema>;

export const recordMatchSchema = z.object({
  record: studentRecordSchema,
  /** `strong`: name and class year agree, nothing contradicts them and nobody else claims the record. */
  strength: z.enum(['strong', 'possible']),
  reasons: z.array(z.enum(['email', 'studentId', 'fullName', 'partialName', 'gradYear'])),
  /** Another record fits equally well. */
  isAmbiguous: z.boolean(),
  /** Another pending applicant matches the same record. */
  isContested: z.boolean(),
  /** The member who was already approved with this record. */
  claimedBy: z
    .object({ id: z.string(), fullName: z.string(), memberNumber: z.string().nullable() })
    .nullable(),
});
export type RecordMatch = z.infer<typeof recordMatchSchema>;
export type MatchReason = RecordMatch['reasons'][number];

export const studentRecordEndpoints = {
  importStudentRecords: {
    method: 'POST',
    path: '/admin/student-records/import',
    summary: 'Import an XLSX or CSV file, or with dryRun report what importing it would do',
    access: 'admin',
    isUpload: true,
    query: importOptionsSchema,
    response: importReportSchema,
  },
  listStudentRecords: {
    method: 'GET',
    path: '/admin/student-records',
    summary: 'List records by name; `q` matches name, class year, student id and e-mail',
    access: 'admin',
    query: identifierSearchQuerySchema,
    response: createPageSchema(studentRecordSchema),
  },
  deleteStudentRecord: {
    method: 'DELETE',
    path: '/admin/student-records/:id',
    summary: 'Delete a record',
    access: 'admin',
    params: idParamsSchema,
  },
  listRecordImports: {
    method: 'GET',
    path: '/admin/record-imports',
    summary: 'List the imports, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(recordImportSchema),
  },
  undoRecordImport: {
    method: 'DELETE',
    path: '/admin/record-imports/:id',
    summary: 'Delete the records that an import added and revert those that it updated',
    access: 'admin',
    params: idParamsSchema,
  },
} satisfies Endpoints;
