import type { AccessPolicy } from '@reencuentro/contracts/endpoint';

import type { ApiClient } from './api-client';

interface Operation {
  operationId: string;
  'x-access': AccessPolicy;
}

/** Every route that the server has registered, with its OpenAPI operation's fields. */
export async function listOperations({ anonymous }: { anonymous: ApiClient }) {
  const { paths }: { paths: Record<string, Record<string, Operation>> } = await anonymous.call(
    'GET',
    '/openapi.json',
  );
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
    })),
  );
}
