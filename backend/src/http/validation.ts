import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { ApiError } from './api-error';

// Only numbers are echoed: a rejected string may be a password.
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'custom') return (issue.params as { message?: string } | undefined)?.message;
  if (issue.input === undefined) return 'is required';
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return undefined;
  const bound =
    issue.code === 'too_small' ? `at least ${issue.minimum}` : `at most ${issue.maximum}`;
  return typeof issue.input === 'number'
    ? `must be ${bound}, received ${issue.input}`
    : `must have a length of ${bound}`;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'request' }) =>
  (input: unknown) => {
    const result = schema.safeParse(input ?? {}, { error: describeIssue });
    if (result.success) return { value: result.data };

    const fields: Record<string, string> = {};
    for (const issue of result.error.issues.slice(0, 20)) {
      const path = issue.path.join('.') || httpPart;
      fields[path] ??= `${path}: ${issue.message}`;
    }
    // A malformed id in the path names no resource.
    const code = httpPart === 'params' ? 'not_found' : 'invalid_input';
    return { error: new ApiError(code, Object.values(fields).join('; '), { fields }) };
  };
