import type { Endpoint, EndpointInput, EndpointOutput } from '@reencuentro/contracts/endpoint';
import type { ErrorBody } from '@reencuentro/contracts/errors';
import { buildPath, serverPaths } from '@reencuentro/contracts/links';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { getServices } from '@/services/registry';
import { setIsOffline } from '@/store/connectivity';
import { applySessionError, getSessionToken } from '@/store/session';
import { createRandomId } from '@/utils/random-id';

import { RequestError } from './request-error';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'data' | 'responseType' | 'onUploadProgress'
> {
  /** For a retry that must survive a restart; otherwise the key is chosen automatically. */
  idempotencyKey?: string;
  /** Replaces the current session's token. */
  token?: string;
}

// A create that has not succeeded keeps its key, so that sending the same data again is a retry.
const unconfirmedCreateKeys = new Map<string, string>();

function getIdempotencyKey(fingerprint: string): string {
  const key = unconfirmedCreateKeys.get(fingerprint) ?? createRandomId();
  unconfirmedCreateKeys.set(fingerprint, key);
  return key;
}

// The error of a file download arrives as bytes.
function readErrorBody({ data, headers }: AxiosResponse<unknown>): ErrorBody | undefined {
  if (!String(headers['content-type']).startsWith('application/json')) return undefined;
  return (
    data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
  ) as ErrorBody;
}

function convertToRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) throw error;
  if (error.code === 'ERR_CANCELED') return new RequestError('cancelled');
  const body = error.response && readErrorBody(error.response);
  if (body?.code) return new RequestError(body.code, body);
  const status = error.response?.status;
  if (status === 413) return new RequestError('payload_too_large');
  return new RequestError(!status || status >= 502 ? 'offline' : 'internal_error');
}

/** The untyped form of `callApi`, for code that is generic over endpoints. */
export async function sendRequest<Output>(
  endpoint: Endpoint,
  { params, query, body }: RequestInput = {},
  { idempotencyKey, token = getSessionToken(), ...axiosOptions }: RequestOptions = {},
): Promise<Output> {
  const { serverUrl, httpAdapter } = getServices();
  const url = buildPath(endpoint.path, params);
  const isJsonCreate = endpoint.successStatus === 201 && !endpoint.isUpload;
  const fingerprint = isJsonCreate && token && JSON.stringify([url, body]);
  try {
    const response = await axios<Output>({
      adapter: httpAdapter,
      baseURL: `${serverUrl}${serverPaths.api}`,
      method: endpoint.method,
      url,
      params: query,
      // Without a body, axios would send a form Content-Type that the server refuses.
      data: body ?? (['GET', 'DELETE'].includes(endpoint.method) ? undefined : {}),
      timeout: REQUEST_TIMEOUT_MS,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(fingerprint && { 'Idempotency-Key': idempotencyKey ?? getIdempotencyKey(fingerprint) }),
      },
      ...axiosOptions,
    });
    if (fingerprint) unconfirmedCreateKeys.delete(fingerprint);
    setIsOffline(false);
    return response.data;
  } catch (cause) {
    const error = convertToRequestError(cause);
    // A server that cannot answer reads is as good as unreachable.
    const isReadOutage = error.code === 'service_unavailable' && endpoint.method === 'GET';
    if (error.code === 'offline' || isReadOutage) setIsOffline(true);
    // A late response to an earlier session must not affect the current one.
    if (error.body && token && token === getSessionToken()) applySessionError(error.body);
    throw error;
  }
}

/** Calls an endpoint of the contracts. Rejects with a `RequestError`. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: object extends EndpointInput<E>
    ? [input?: EndpointInput<E>, options?: RequestOptions]
    : [input: EndpointInput<E>, options?: RequestOptions]
): Promise<EndpointOutput<E>> {
  return sendRequest(endpoint, input as RequestInput | undefined, options);
}
