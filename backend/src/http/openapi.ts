import swagger from '@fastify/swagger';
import { serverPaths } from '@reencuentro/contracts/links';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { getSuccessStatus } from './api';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } },
};

export async function registerOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Reencuentro', version: '1' },
      servers: [{ url: new URL(serverPaths.api, publicUrl).href }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const endpoint = document.route.config?.endpoint;
      if (!endpoint) return { url: document.url, schema: { hide: true } };
      const { access = 'member', isUpload, contentType } = endpoint;
      const { url, schema } = jsonSchemaTransform(document);
      const nonJsonResponse = contentType
        ? { content: { [contentType]: { schema: BINARY_SCHEMA } } }
        : { type: 'null' };
      return {
        url,
        schema: {
          ...schema,
          ...(isUpload && UPLOAD_SCHEMA),
          response: {
            [getSuccessStatus(endpoint)]: nonJsonResponse,
            ...(schema.response as object),
          },
          security: access === 'public' ? [] : [{ session: [] }],
          'x-access': access,
        },
      };
    },
  });
}
