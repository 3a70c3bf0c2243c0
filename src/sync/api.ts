import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from './apiSchema';
import type { SyncContext } from './SyncContext';
import { SyncError } from './SyncError';

export type Schemas = components['schemas'];

export const REQUEST_TIMEOUT_MS = 30_000;
/** 64 kbit/s: a transfer slower than this counts as stalled. */
const MIN_BYTES_PER_MS = 8;

type RequestContext = Pick<SyncContext, 'services' | 'signal'>;

interface ApiResponse<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function requireServerUrl({ services }: RequestContext): string {
  if (services.serverUrl === null) throw new SyncError('no_server', 'serverUrl is not configured');
  return services.serverUrl;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** A body without an error code comes from a proxy or captive portal, whatever its status. */
export function createResponseError(status: number, body: unknown, retryAfterMs = 0): SyncError {
  const { error } = (body ?? {}) as Partial<Schemas['ErrorResponse']>;
  return typeof error?.code === 'string'
    ? new SyncError(error.code, error.message, retryAfterMs)
    : new SyncError(
        'unreachable',
        `Response with status ${status} has no error code`,
        retryAfterMs,
      );
}

/** Runs `operation` with a timeout that grows with `byteCount`. Every failure is a `SyncError`. */
export async function runWithTimeout<Result>(
  context: RequestContext,
  byteCount: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let abortOperation = (): void => undefined;
  // An abort does not reach every operation, for example one that is reading a response body.
  const abortion = new Promise<never>((_, reject) => {
    abortOperation = () => {
      reject(new Error('The request was aborted or timed out'));
      controller.abort();
    };
  });
  const timer = setTimeout(abortOperation, REQUEST_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS);
  context.signal.addEventListener('abort', abortOperation);
  try {
    if (context.signal.aborted) throw new Error('The run was aborted');
    return await Promise.race([operation(controller.signal), abortion]);
  } catch (error) {
    const code = (await context.services.network.isOnline()) ? 'unreachable' : 'offline';
    throw new SyncError(code, error instanceof Error ? error.message : String(error));
  } finally {
    clearTimeout(timer);
    context.signal.removeEventListener('abort', abortOperation);
  }
}

/** Returns the successful response with its typed body, or throws a `SyncError`. */
export async function sendRequest<Data>(
  context: RequestContext,
  token: string | null,
  send: (client: Client<paths>) => Promise<ApiResponse<Data>>,
  expectedByteCount = 0,
): Promise<{ data: Data; response: Response }> {
  const baseUrl = requireServerUrl(context);
  const headers = createAuthorizationHeaders(token);
  const { data, error, response } = await runWithTimeout(context, expectedByteCount, (signal) =>
    send(createClient<paths>({ baseUrl, headers, signal, fetch: context.services.fetch })),
  );
  if (response.ok) return { data: data as Data, response };
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || 0;
  throw createResponseError(response.status, error, retryAfterMs);
}
