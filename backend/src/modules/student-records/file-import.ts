import { readFile } from 'node:fs/promises';

import {
  type ImportOptions,
  type ImportReport,
  MAX_IMPORT_MEGABYTES,
} from '@reencuentro/contracts/student-records';
import type { FastifyRequest } from 'fastify';

import type { AppContext } from '#context';
import { createFieldError } from '#http/api-error';
import { receiveUpload } from '#http/uploads';
import { getCurrentYear } from '#modules/school/time';

import { mergeRecords } from './merge';
import { parseRecordFile } from './parser-process';

// A school's records may include the class that is about to graduate.
const MAX_YEARS_UNTIL_GRADUATION = 1;

async function* readBatches(batchPaths: string[]): AsyncGenerator<string> {
  for (const batchPath of batchPaths) yield readFile(batchPath, 'utf8');
}

export function importRecordFile(
  context: AppContext,
  request: FastifyRequest,
  { columns, gradYear, ...options }: ImportOptions,
): Promise<ImportReport> {
  const limit = { maxMegabytes: MAX_IMPORT_MEGABYTES, errorCode: 'record_file_too_large' as const };
  return receiveUpload(request, limit, async (upload) => {
    const maxGradYear = getCurrentYear(context) + MAX_YEARS_UNTIL_GRADUATION;
    const { batchPaths, ...file } = await parseRecordFile({
      ...upload,
      columns,
      gradYear,
      maxGradYear,
    });
    if (file.missingFields.length > 0 && !options.dryRun) {
      const problem = `must name the column of ${file.missingFields.join(' and ')}, which no heading identifies`;
      throw createFieldError('record_columns_missing', 'columns', problem);
    }
    return { ...file, ...(await mergeRecords(context, readBatches(batchPaths), options)) };
  });
}
