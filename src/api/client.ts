import createClient, { type Client } from 'openapi-fetch';
import { ApiError, NetworkError, isUnauthorized } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type Tokens = Schemas['TokensResponse'];

export interface TokenStore {
  getTokens(): Tokens | null;
  /** `null` means that the server refused the refresh token. */
  setTokens(tokens: Tokens | null): void | Promise<void>;
}

export interface ApiClient {
  baseUrl: string;
  /** Authorizes every request outside `/auth/`. Pass a call's result to `unwrap`. */
  http: Client<paths>;
  /**
   * Calls `send` with the access token. When it throws a 401 `ApiError`, refreshes
   * the token and calls it once more. Throws `session_expired` when that is refused.
   */
  authorize<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}

interface Options {
  baseUrl: string;
  tokenStore: TokenStore;
  fetch?: (request: Request) => Promise<Response>;
}

// Android's HTTP client has no timeout of its own.
const INTERACTIVE_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;
const MAX_TRANSFER_TIMEOUT_MS = 480_000;

/** Returns the response's data, or throws an `ApiError`. */
export async function unwrap<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    const retryAfter = response.headers.get('Retry-After');
    throw new ApiError(response.status, error, retryAfter);
  }
  return data as Data;
}

function createSessionExpiredError(): ApiError {
  return new ApiError(401, {
    code: 'session_expired',
    message: 'This device has no valid refresh token.',
  });
}

export function createApiClient({
  baseUrl,
  tokenStore,
  fetch = request => globalThis.fetch(request),
}: Options): ApiClient {
  const http = createClient<paths>({ baseUrl, fetch: dispatchRequest });
  let pendingRefresh: Promise<void> | null = null;
  /**
   * By URL. A timeout doubles the next one, or a long script could never cross
   * a slow connection.
   */
  const transferTimeouts = new Map<string, number>();

  function isUnder(request: Request, path: string): boolean {
    return request.url.startsWith(baseUrl.replace(/\/$/, '') + path);
  }

  async function sendRequest(request: Request): Promise<Response> {
    const isInteractive =
      isUnder(request, '/auth/') || isUnder(request, '/account');
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timeoutMs = isInteractive
      ? INTERACTIVE_TIMEOUT_MS
      : (transferTimeouts.get(request.url) ?? TRANSFER_TIMEOUT_MS);
    const timer = setTimeout(() => {
      const nextTimeoutMs = Math.min(timeoutMs * 2, MAX_TRANSFER_TIMEOUT_MS);
      transferTimeouts.set(request.url, nextTimeoutMs);
      abort();
    }, timeoutMs);
    request.signal?.addEventListener('abort', abort);
    if (request.signal?.aborted) {
      abort();
    }
    try {
      const response = await fetch(
        new Request(request.clone(), { signal: controller.signal }),
      );
      transferTimeouts.delete(request.url);
      return response;
    } catch (error) {
      throw new NetworkError(error);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abort);
    }
  }

  function dispatchRequest(request: Request): Promise<Response> {
    if (isUnder(request, '/auth/')) {
      return sendRequest(request);
    }
    return authorize(async accessToken => {
      request.headers.set('Authorization', `Bearer ${accessToken}`);
      const response = await sendRequest(request);
      if (response.status === 401) {
        throw new ApiError(401, null);
      }
      return response;
    });
  }

  function requireTokens(): Tokens {
    const tokens = tokenStore.getTokens();
    if (!tokens) {
      throw createSessionExpiredError();
    }
    return tokens;
  }

  async function refreshTokens({ refreshToken }: Tokens): Promise<void> {
    let tokens: Tokens | null = null;
    try {
      tokens = await unwrap(
        http.POST('/auth/refresh', { body: { refreshToken } }),
      );
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    // A sign-in or a sign-out during the request takes precedence.
    if (tokenStore.getTokens()?.refreshToken === refreshToken) {
      await tokenStore.setTokens(tokens);
    }
  }

  async function authorize<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const tokens = requireTokens();
    try {
      return await send(tokens.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    if (requireTokens().accessToken === tokens.accessToken) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return send(requireTokens().accessToken);
  }

  return { baseUrl, http, authorize };
}
