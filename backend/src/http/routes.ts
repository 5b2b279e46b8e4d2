import type {
  Endpoint,
  EndpointOutput,
  Endpoints,
  ParsedInput,
} from '@reencuentro/contracts/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Job } from '#adapters/job-queue';
import type { AppContext, ViewerContext } from '#context';

type Handler<E> = (
  context: E extends { access: 'public' } ? AppContext : ViewerContext,
  request: ParsedInput<E> & FastifyRequest,
  reply: FastifyReply,
) => EndpointOutput<E> | Promise<EndpointOutput<E>>;

export interface Route {
  operationId: string;
  endpoint: Endpoint;
  handler: (
    context: AppContext | ViewerContext,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => unknown;
}

/** What one directory of `modules/` adds to the server. */
export interface ServerModule {
  routes: Route[];
  jobs?: Job<unknown>[];
  /** Registers public server-rendered pages, outside `/api`, in their own Fastify scope. */
  registerPages?: (scope: FastifyInstance, context: AppContext) => void | Promise<void>;
}

/** Pairs every endpoint of a contract with its handler. */
export function implementEndpoints<Contract extends Endpoints>(
  endpoints: Contract,
  handlers: { [Name in keyof Contract]: Handler<Contract[Name]> },
): Route[] {
  return Object.entries(endpoints).map(([operationId, endpoint]) => ({
    operationId,
    endpoint,
    handler: handlers[operationId] as Route['handler'],
  }));
}
