import {
  API_URL,
  FakeServer,
  createErrorResponse,
  createProfile,
} from '../account/testing/FakeServer';
import { createApiClient, unwrap, type ApiClient, type Tokens } from './client';
import { NetworkError } from './errors';

const OLD_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

let server: FakeServer;
let tokens: Tokens | null;
let api: ApiClient;

function requireNewToken(handler) {
  return request =>
    request.headers.get('Authorization') === 'Bearer access-2'
      ? handler(request)
      : createErrorResponse(401, 'invalid_access_token');
}

function getAccount() {
  return unwrap(api.http.GET('/account'));
}

beforeEach(() => {
  server = new FakeServer();
  server.handlers['/account'] = requireNewToken(() =>
    Response.json(createProfile()),
  );
  server.handlers['/auth/refresh'] = () => Response.json(NEW_TOKENS);
  tokens = OLD_TOKENS;
  api = createApiClient({
    baseUrl: API_URL,
    fetch: server.fetch,
    tokenStore: {
      getTokens: () => tokens,
      setTokens(value) {
        tokens = value;
      },
    },
  });
});

afterEach(() => jest.useRealTimers());

test('repeats a request, body included, after a refresh', async () => {
  server.handlers['/billing/verify'] = requireNewToken(async request =>
    Response.json(await request.json()),
  );
  const body = { store: 'apple', receipt: 'நிலா' } as const;

  expect(await unwrap(api.http.POST('/billing/verify', { body }))).toEqual(
    body,
  );
});

test('concurrent requests share one refresh', async () => {
  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(server.requestedPaths.filter(path => path !== '/account')).toEqual([
    '/auth/refresh',
  ]);
});

test('a 401 that arrives after a refresh starts no other refresh', async () => {
  await api.authorize(async accessToken => {
    await getAccount();
    if (accessToken === OLD_TOKENS.accessToken) {
      await unwrap(
        Promise.resolve({ response: createErrorResponse(401, 'expired') }),
      );
    }
  });

  expect(server.requestedPaths.filter(path => path !== '/account')).toEqual([
    '/auth/refresh',
  ]);
});

test('a refused refresh token expires the session', async () => {
  server.handlers['/auth/refresh'] = () =>
    createErrorResponse(401, 'invalid_refresh_token');

  await expect(getAccount()).rejects.toMatchObject({ code: 'session_expired' });
  expect(tokens).toBeNull();
});

test.each([
  ['unreachable', undefined],
  ['failing', () => createErrorResponse(500, 'internal_server_error')],
])('keeps the tokens when the refresh route is %s', async (_, handler) => {
  server.handlers['/auth/refresh'] = handler;

  await expect(getAccount()).rejects.toThrow();
  expect(tokens).toBe(OLD_TOKENS);
});

test('a refresh that ends after a sign-out stores no tokens', async () => {
  server.handlers['/auth/refresh'] = () => {
    tokens = null;
    return Response.json(NEW_TOKENS);
  };

  await expect(getAccount()).rejects.toMatchObject({ code: 'session_expired' });
  expect(tokens).toBeNull();
});

test('an error page from a proxy becomes an ApiError', async () => {
  server.handlers['/account'] = () =>
    new Response('<h1>Busy</h1>', {
      status: 503,
      headers: { 'Retry-After': '30' },
    });

  await expect(getAccount()).rejects.toMatchObject({
    status: 503,
    code: 'unknown',
    retryAfterSeconds: 30,
  });
});

test('a server that never answers times out as a NetworkError', async () => {
  jest.useFakeTimers();
  server.handlers['/account'] = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));

  const outcome = getAccount().catch(error => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a transfer that timed out has twice the time on its retry', async () => {
  jest.useFakeTimers();
  server.handlers['/sync/pull'] = ({ signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      setTimeout(() => resolve(Response.json({ version: 1 })), 200_000);
    });

  const retry = unwrap(api.http.GET('/sync/pull')).then(
    () => 'no timeout',
    () => unwrap(api.http.GET('/sync/pull')),
  );
  await jest.advanceTimersByTimeAsync(320_000);

  expect(await retry).toEqual({ version: 1 });
});
