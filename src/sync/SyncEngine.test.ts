import { ChangeSet } from '@codemirror/state';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { ApiError, NetworkError } from '../api/errors';
import { openStorage } from '../storage/openStorage';
import { SyncEngine } from './SyncEngine';
import type { PullResponse, PushRequest, SyncParticipant } from './types';

const EMPTY_PAGE = { version: 0, epoch: 'e', hasMore: false, scripts: [] };

let runningEngine: SyncEngine;

/** The protocol itself is tested against the real server, in e2e/. */
async function startEngine(participant?: SyncParticipant) {
  const storage = await openStorage({
    profileId: 'profile',
    keyValueStore: createMemoryKeyValueStore(),
    files: createMemoryFiles(),
  });
  const server = {
    isReachable: true,
    pull: async (): Promise<Partial<PullResponse>> => EMPTY_PAGE,
    pushes: [] as { time: number; request: PushRequest }[],
  };
  const engine = new SyncEngine({
    storage,
    onError: () => undefined,
    api: {
      pull: () => server.pull() as Promise<PullResponse>,
      fetchScript: async () => null,
      abortRequests: () => undefined,
      async push(request) {
        server.pushes.push({ time: Date.now(), request });
        if (!server.isReachable) {
          throw new NetworkError();
        }
        const response = {
          version: request.baseVersion + 1,
          title: 'Title',
          deleted: false,
          checksum: request.checksum,
          patch: [],
          changeVersion: null,
        };
        return { status: 'accepted', response };
      },
    },
  });
  if (participant) {
    engine.registerParticipant(participant);
  }
  const { id } = storage.createScript({ title: 'Title' });
  const { document } = await storage.openDocument(id);
  engine.setEnabled(true);
  engine.start();
  runningEngine = engine;
  await engine.waitUntilIdle();
  server.pushes = [];

  return {
    storage,
    engine,
    server,
    id,
    getStatus: () => engine.store.getState().status,
    getBadge: () => storage.getScript(id)?.syncState,
    type(insert: string) {
      const { length } = document.getText();
      document.applyChanges(
        ChangeSet.of({ from: length, insert }, length),
        'editor',
      );
    },
  };
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  runningEngine.stop();
  jest.useRealTimers();
});

test('the badge leaves synced with the keystroke and returns with the answer', async () => {
  const { type, getBadge } = await startEngine();

  type('a');
  expect(getBadge()).toBe('syncing');

  await jest.advanceTimersByTimeAsync(1000);
  expect(getBadge()).toBe('synced');
});

test('an edit made offline shows as local', async () => {
  const { engine, type, getBadge } = await startEngine();
  engine.setOnline(false);

  type('a');

  expect(getBadge()).toBe('local');
});

test('retries back off from 2 s to 5 min', async () => {
  const { server, type } = await startEngine();
  server.isReachable = false;

  type('a');
  await jest.advanceTimersByTimeAsync(1_120_000);

  const times = server.pushes.map(push => push.time / 1000);
  const delays = times.slice(1).map((time, index) => time - times[index]);
  expect(delays.map(Math.round)).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
});

test('a sent op does not change while the writer keeps typing', async () => {
  const { server, type } = await startEngine();
  server.isReachable = false;
  type('a');
  await jest.advanceTimersByTimeAsync(1000);

  type('b');
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.pushes[1].request).toEqual(server.pushes[0].request);
});

test('reconnecting skips the backoff', async () => {
  const { engine, server, type, getBadge } = await startEngine();
  server.isReachable = false;
  type('a');
  await jest.advanceTimersByTimeAsync(600_000);
  server.isReachable = true;

  engine.setOnline(true);
  await engine.waitUntilIdle();

  expect(getBadge()).toBe('synced');
});

test('the backoff starts again from 2 s after reconnecting', async () => {
  const { engine, server, type, getBadge } = await startEngine();
  server.isReachable = false;
  type('a');
  await jest.advanceTimersByTimeAsync(600_000);
  engine.setOnline(true);
  await engine.waitUntilIdle();
  server.isReachable = true;

  await jest.advanceTimersByTimeAsync(2000);

  expect(getBadge()).toBe('synced');
});

test('reconnecting does not report the failure of the lost connection', async () => {
  const { engine, server, type, getStatus } = await startEngine();
  server.isReachable = false;
  type('a');
  await jest.advanceTimersByTimeAsync(1000);
  engine.setOnline(false);

  engine.setOnline(true);

  expect(getStatus()).toBe('syncing');
});

test.each([
  ['renewing', engine => engine.setEnabled(true)],
  ['Sync now', engine => engine.syncNow()],
])('%s does not report an earlier 402 as a failure', async (_name, resume) => {
  const { engine, server, getStatus } = await startEngine();
  const body = { code: 'pro_required', message: 'Pro is required.' };
  server.pull = () => Promise.reject(new ApiError(402, body));
  await engine.syncNow();

  resume(engine);

  expect(getStatus()).toBe('syncing');
});

test('the status is not synced until the pull after a reconnect has ended', async () => {
  const { engine, server, getStatus } = await startEngine();
  engine.setOnline(false);
  server.pull = waitForever;

  engine.setOnline(true);

  expect(getStatus()).toBe('syncing');
});

test('the retry of a failed pull does not hold up a push', async () => {
  const { engine, server, type, getBadge } = await startEngine();
  server.pull = () => Promise.reject(new NetworkError());
  await engine.syncNow();
  server.pull = waitForever;
  await jest.advanceTimersByTimeAsync(2000);

  type('a');
  await jest.advanceTimersByTimeAsync(1000);

  expect(getBadge()).toBe('synced');
});

test('many offline saves go up as one patch', async () => {
  const { storage, engine, server, type } = await startEngine();
  engine.setOnline(false);
  for (let index = 0; index < 600; index += 1) {
    type('a');
    await storage.flush();
  }

  engine.setOnline(true);
  await engine.waitUntilIdle();

  expect(server.pushes.map(push => push.request.patch)).toEqual([
    [{ start: 0, end: 0, text: 'a'.repeat(600) }],
  ]);
});

test('a script that has never synced keeps no outbox', async () => {
  const { storage, engine } = await startEngine();
  engine.setEnabled(false);
  const { id } = storage.createScript({ title: 'Free' });

  await storage.withDocument(id, document =>
    document.applyChanges(ChangeSet.of({ from: 0, insert: 'a' }, 0), 'editor'),
  );
  await storage.flush();

  expect(storage.records.listKeys(`sync/scripts/${id}`)).toEqual([]);
});

test('a participant’s change is unsynced until its push succeeds', async () => {
  let hasChange = false;
  const { engine, id, getBadge } = await startEngine({
    name: 'cards',
    applyPull: () => undefined,
    hasUnsyncedChanges: () => hasChange,
    async push() {
      hasChange = false;
    },
  });

  hasChange = true;
  engine.notifyLocalChange(id);
  expect([getBadge(), engine.hasUnsyncedChanges()]).toEqual(['syncing', true]);

  await jest.advanceTimersByTimeAsync(1000);
  expect([getBadge(), engine.hasUnsyncedChanges()]).toEqual(['synced', false]);
});
