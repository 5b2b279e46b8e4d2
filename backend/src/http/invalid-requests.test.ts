// Derives invalid requests for every route from the OpenAPI document, with the ids of real rows.
import { randomUUID } from 'node:crypto';

import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { createActiveMember } from '@reencuentro/dev/testing/active-member';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { createFileForm } from '@reencuentro/dev/testing/media';
import { listOperations } from '@reencuentro/dev/testing/openapi';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

const INVALID_VALUES = [
  ...[null, true, {}, [[]], -1, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', 'a\u0000b', '\ud800', "'%_\\:*&|!(", 'ñ'.repeat(1500), randomUUID()],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:59Z'],
  ...['null', '{}', '["\\u0000",1]', `[1e99,"x","${randomUUID()}"]`].map((json) =>
    Buffer.from(json).toString('base64url'),
  ),
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 1950, numRuns: 4 }),
];
const STRINGS_BY_FORMAT = {
  'date-time': '2040-03-01T20:00:00Z',
  date: '2040-03-01',
  email: 'ana@example.com',
};
const STRINGS_BY_FIELD = {
  country: 'CL',
  code: '123456',
  contact: 'ana@example.com',
  endsAt: '2040-03-01T23:00:00Z',
};
const TABLES_BY_NAME = {
  members: 'users',
  blocks: 'users',
  toId: 'users',
  userId: 'users',
  homeTeamId: 'teams',
  awayTeamId: 'teams',
  targetId: 'posts',
};

/** A value that `schema` accepts, with the required properties only. */
function createValidValue(schema, name, getId) {
  if (schema.anyOf) return createValidValue(schema.anyOf[0], name, getId);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') {
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [
        key,
        createValidValue(schema.properties[key], key, getId),
      ]),
    );
  }
  if (schema.type === 'array') return [createValidValue(schema.items, name, getId)];
  if (schema.type !== 'string')
    return schema.type === 'boolean' || Math.max(schema.minimum ?? 1, 1);
  if (schema.format === 'uuid') return getId(name);
  return STRINGS_BY_FIELD[name] ?? STRINGS_BY_FORMAT[schema.format] ?? 'Texto de prueba';
}

/** Copies of the valid value in which one part, at any depth, is replaced by an invalid one. */
function createMutations(schema, name, getId) {
  const { properties = {}, items } = schema.anyOf?.[0] ?? schema;
  return [
    ...INVALID_VALUES,
    ...(items ? createMutations(items, name, getId).map((item) => [item]) : []),
    ...Object.entries(properties).flatMap(([key, property]) =>
      createMutations(property, key, getId).map((value) => ({
        ...createValidValue(schema, name, getId),
        [key]: value,
      })),
    ),
  ];
}

function createRequests({ method, path, parameters = [], requestBody }, getId) {
  const encodeValue = (value) => encodeURIComponent(String(value).toWellFormed());
  const fillPath = (invalidValue) =>
    path.replace(
      /([\w-]+)\/\{(\w+)\}/g,
      (_match, resource, name) =>
        `${resource}/${invalidValue ?? getId(name in TABLES_BY_NAME ? name : resource)}`,
    );
  const bodySchema = requestBody?.content['application/json']?.schema;
  const urlValues = [...INVALID_VALUES.map(encodeValue), '%ED%A0%80', '%'];
  return [
    ...parameters.flatMap((parameter) =>
      urlValues.map((value) => [
        parameter.in === 'path' ? fillPath(value) : `${fillPath()}?${parameter.name}=${value}`,
      ]),
    ),
    ...(bodySchema ? createMutations(bodySchema, '', getId).map((body) => [fillPath(), body]) : []),
    ...(requestBody && method === 'POST'
      ? [
          [fillPath(), createFileForm('PK\u0003\u0004\u0000')],
          [fillPath(), new FormData()],
          [fillPath(), {}, { 'content-type': 'multipart/form-data; boundary=x' }],
        ]
      : []),
  ];
}

test('no invalid request causes a server error', { timeout: 300_000 }, async ({ startServer }) => {
  const server = await startServer({ settings: { WRITES_PER_MINUTE: '1000000' } });
  await createTestAlbum((await createActiveMember(server)).admin, 1);
  const idsByTable = {};
  for (const { schema, name, columns } of await server.database
    .withoutPlugins()
    .introspection.getTables()) {
    if (schema !== 'public' || !columns.some((column) => column.name === 'id')) continue;
    idsByTable[name] = (await server.database.selectFrom(name).select('id').limit(2).execute()).map(
      ({ id }) => id,
    );
  }
  const getId = (name) =>
    idsByTable[TABLES_BY_NAME[name] ?? name]?.[name === 'awayTeamId' ? 1 : 0] ?? randomUUID();

  const failures = [];
  let requestCount = 0;
  for (const operation of await listOperations(server)) {
    const admin = await createAdministrator(server, { gradYear: 2005 });
    for (const request of createRequests(operation, getId)) {
      const { status } = await admin.request(operation.method, ...request);
      requestCount += 1;
      if (status >= 500)
        failures.push(`${operation.method} ${JSON.stringify(request).slice(0, 300)}`);
    }
  }
  expect(failures).toEqual([]);
  expect(requestCount).toBeGreaterThan(3000);
});
