import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { createStoreKeychain } from '../../dev/standIns/storeKeychain';
import { AccountService } from './AccountService';
import type { SessionOptions } from './SessionManager';
import {
  API_URL,
  FakeServer,
  createErrorResponse,
  createProfile,
  createSignInResponse,
} from './testing/FakeServer';

const RAVI = { id: 'ravi', email: 'ravi@example.com' };
const MAGIC_LINK = 'sceneway://sign-in?token=abc-_1';

let server: FakeServer;
let options: SessionOptions;
let account: AccountService;

async function launchApp() {
  account = new AccountService(options);
  await account.sessions.restoreSession();
}

function signIn(profileFields = {}) {
  return account.completeSignIn(
    createSignInResponse(profileFields),
    'password',
  );
}

function getSession() {
  return account.sessions.getSignedInSession();
}

beforeEach(async () => {
  server = new FakeServer();
  server.handlers['/auth/signout'] = () => new Response(null, { status: 204 });
  options = {
    apiUrl: API_URL,
    fetch: server.fetch,
    keyValueStore: createMemoryKeyValueStore(),
    keychain: createStoreKeychain(createMemoryKeyValueStore()),
  };
  await launchApp();
  await signIn();
});

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  test('restores the session without a request', async () => {
    await launchApp();

    expect(getSession()).toMatchObject({
      profile: createProfile(),
      isExpired: false,
    });
    expect(server.requestedPaths).toEqual([]);
  });

  test('finds no token outside the keychain', async () => {
    const { keyValueStore } = options;
    const entries = await keyValueStore.getMany(
      await keyValueStore.getAllKeys(),
    );

    expect(JSON.stringify(entries)).not.toMatch(/access-nila|refresh-nila/);
  });

  test('keeps the scripts in view when the keychain is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    options.keychain.getSecret = () => Promise.reject(new Error('Locked'));

    await launchApp();

    expect(getSession()).toMatchObject({ storageId: 'nila', isExpired: true });
  });

  test('ignores tokens that outlived an uninstall', async () => {
    options.keyValueStore = createMemoryKeyValueStore();

    await launchApp();

    expect(getSession()).toBeNull();
  });
});

describe('session', () => {
  test('stays signed in, as expired, when the server revokes it', async () => {
    const refuse = () => createErrorResponse(401, 'invalid_token');
    server.handlers['/account'] = refuse;
    server.handlers['/auth/refresh'] = refuse;

    await account.sessions.refreshProfile();

    expect(getSession()).toMatchObject({ storageId: 'nila', isExpired: true });
  });

  test('signs out while offline', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    server.handlers['/auth/signout'] = undefined;

    await account.sessions.signOut();
    await launchApp();

    expect(getSession()).toBeNull();
  });

  test('does not lend the next account’s token to the previous account’s client', async () => {
    const previousApi = account.sessions.api;

    await signIn(RAVI);

    await expect(previousApi.http.GET('/account')).rejects.toMatchObject({
      code: 'session_expired',
    });
  });

  test('keeps the scripts when its address comes back as a new account', async () => {
    await signIn({ id: 'recreated' });
    await account.sessions.signOut();

    await signIn({ id: 'recreated' });

    expect(getSession()?.storageId).toBe('nila');
  });

  test('ignores a profile response that a purchase has overtaken', async () => {
    server.handlers['/account'] = () => {
      account.sessions.setProfile(createProfile({ tier: 'pro' }));
      return Response.json(createProfile({ tier: 'free' }));
    };

    await account.sessions.refreshProfile();

    expect(getSession()?.profile.tier).toBe('pro');
  });
});

describe('magic link', () => {
  test('carries the access token of a signed-in device', async () => {
    const verify = jest.fn(_request => Response.json(createSignInResponse()));
    server.handlers['/auth/magic/verify'] = verify;

    await account.openLink(MAGIC_LINK);

    expect(verify.mock.calls[0][0].headers.get('Authorization')).toBe(
      'Bearer access-nila',
    );
  });

  test('for another account asks before switching', async () => {
    server.handlers['/auth/magic/verify'] = () =>
      Response.json(createSignInResponse(RAVI));

    await account.openLink(MAGIC_LINK);

    expect(getSession()?.profile.id).toBe('nila');
    expect(account.store.getState().prompt?.type).toBe('switchAccount');
  });

  test('keeps its token for a retry when the server is unreachable', async () => {
    await account.openLink(MAGIC_LINK);

    expect(account.store.getState().magicLink).toMatchObject({
      status: 'failed',
      token: 'abc-_1',
    });
  });

  test('is not confused with another URL', async () => {
    await account.openLink('https://example.com/sign-in?token=abc');

    expect(server.requestedPaths).toEqual([]);
  });
});

test('deletion keeps the local data when the server is unreachable', async () => {
  const deleteLocalData = jest.fn();

  await expect(
    account.deleteAccount('nila', deleteLocalData),
  ).rejects.toThrow();

  expect(deleteLocalData).not.toHaveBeenCalled();
});
