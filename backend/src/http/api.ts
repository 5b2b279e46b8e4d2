import multipart from '@fastify/multipart';
import type { AccessPolicy, Endpoint } from '@reencuentro/contracts/endpoint';
import { errorBodySchema } from '@reencuentro/contracts/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AppContext, Viewer } from '#context';

import { ApiError } from './api-error';
import { authorizeRequest, createSessionLoader, type SessionLoader } from './authentication';
import { readIdempotencyKey } from './idempotency';
import type { RateLimit } from './rate-limits';
import type { Route } from './routes';
import { compileValidator } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

// Loose, because a whole reunion registers and signs in from one Wi-Fi address.
const ANONYMOUS_WRITE_LIMIT: RateLimit = {
  name: 'anonymous_writes',
  maxCount: 3000,
  windowSeconds: 15 * 60,
};

/** Default deny: a route that declares no policy requires an approved member. */
async function enforceAccessPolicy(
  context: AppContext,
  sessionLoader: SessionLoader,
  request: FastifyRequest,
): Promise<void> {
  if (request.is404) return;
  const policy: AccessPolicy = request.routeOptions.config.endpoint?.access ?? 'member';
  if (policy !== 'public') {
    request.viewer = await authorizeRequest(
      context,
      sessionLoader,
      policy,
      request.headers.authorization,
    );
  }
  if (request.method !== 'GET' && request.method !== 'HEAD') await limitWrites(context, request);
}

function limitWrites({ rateLimiter, config }: AppContext, request: FastifyRequest): Promise<void> {
  if (!request.viewer) return rateLimiter.consume(ANONYMOUS_WRITE_LIMIT, request.ip);
  const writeLimit = { name: 'writes', maxCount: config.WRITES_PER_MINUTE, windowSeconds: 60 };
  return rateLimiter.consume(writeLimit, request.viewer.id);
}

export function getSuccessStatus({ successStatus, response, contentType }: Endpoint): number {
  return successStatus ?? (response || contentType ? 200 : 204);
}

function registerRoute(
  api: FastifyInstance,
  context: AppContext,
  { operationId, endpoint, handler }: Route,
) {
  const { method, path, summary, params, query, body, response, contentType } = endpoint;
  const successStatus = getSuccessStatus(endpoint);
  api.route({
    method,
    url: path,
    config: { endpoint },
    schema: {
      operationId,
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response && { [successStatus]: response }), '4xx': errorBodySchema },
    },
    async handler(request, reply) {
      const { viewer } = request;
      // Keys added after a spread would make V8 create a new hidden class on every request.
      const requestContext = viewer
        ? { viewer, idempotency: readIdempotencyKey(request), ...context }
        : context;
      reply.status(successStatus);
      if (contentType) reply.type(contentType);
      const result = await handler(requestContext, request, reply);
      return successStatus === 204 ? reply.send() : result;
    },
  });
}

export function registerApi(api: FastifyInstance, context: AppContext, routes: Route[]): void {
  api.register(multipart);
  // Scripts often send this content type on calls that have no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  api.setValidatorCompiler(compileValidator);
  // Parsing drops every key that the contract does not list, so a wide row cannot leak.
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return (data) => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(data));
  });
  const sessionLoader = createSessionLoader(context.database);
  api.decorateRequest('viewer', null);
  api.addHook('onRequest', (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    return enforceAccessPolicy(context, sessionLoader, request);
  });
  api.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route has this path`);
  });
  for (const route of routes) registerRoute(api, context, route);
}
