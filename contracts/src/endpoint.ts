import type { z } from 'zod';

/**
 * Who may call an endpoint. `authenticated` admits pending and rejected applicants too;
 * `member` requires status `approved`.
 */
export type AccessPolicy = 'public' | 'authenticated' | 'member' | 'admin';

/** One HTTP operation. The server's routes, the OpenAPI document and the app's calls derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with `:name` for each key of `params`. */
  path: string;
  summary: string;
  /** Defaults to `member`. */
  access?: AccessPolicy;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart with one `file` part. */
  isUpload?: true;
  /** Without `response` or `contentType` the status is 204. */
  response?: z.ZodType;
  /** Media type of a response that is not JSON. */
  contentType?: string;
  successStatus?: 201;
}

export type Endpoints = Record<string, Endpoint>;

/** What a client sends. */
export type EndpointInput<E> = (E extends { params: infer S } ? { params: z.input<S> } : object) &
  (E extends { query: infer S } ? { query?: z.input<S> } : object) &
  (E extends { body: infer S } ? { body: z.input<S> } : object);

/** What a handler receives after validation. */
export type ParsedInput<E> = {
  [Part in keyof E & ('params' | 'query' | 'body')]: z.output<E[Part]>;
};

export type EndpointOutput<E> = E extends { response: infer S } ? z.output<S> : unknown;
