// Entry point of the parser process. An unexpected error ends it, which the server reports.
import { ApiError } from '#http/api-error';

import { parseFile, type ParseTask } from './parser';

process.on('message', async (task: ParseTask) => {
  const result = await parseFile(task).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.code, message: error.message };
  });
  process.send?.(result);
});
