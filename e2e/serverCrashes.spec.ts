/** The API and Redis are killed, on a server that no other test uses. */
import { expect, test } from '@playwright/test';
import { io } from 'socket.io-client';
import { type Stack, startStack } from '../dev/stack/startStack';
import { createAccount } from './support/accounts';
import { runSql } from './support/database';
import { sendRequest, signIn } from './sync/HeadlessDevice';
import { shareScript, uploadScript } from './sync/scenarios';

const RECOVERY_OPTIONS = { timeout: 120_000, intervals: [500] };

let stack: Stack;

test.describe.configure({ mode: 'default' });
test.slow();
test.beforeAll(async () => {
  stack = await startStack();
});
test.afterAll(() => stack.stop());

async function runWithoutRedis(run: () => Promise<unknown>): Promise<void> {
  const { redis } = stack.processes;
  await redis.stop('SIGKILL');
  try {
    await run();
  } finally {
    redis.start();
  }
}

test('a push that the API died on is sent again and applied once', async () => {
  const { api } = stack.processes;
  const { scriptId, deviceA, deviceB } = await shareScript(
    'One.',
    stack.apiUrl,
  );
  await deviceA.append(scriptId, ' Two.');
  await deviceA.sync();
  await deviceA.append(scriptId, ' Three.');
  deviceA.interceptNextPush(async request => {
    const response = sendRequest(request);
    await Promise.allSettled([response, api.stop('SIGKILL')]);
    api.start();
    return response;
  });

  deviceA.engine.setOnline(true);

  await expect(async () => {
    await deviceB.sync();
    expect(await deviceB.readText(scriptId)).toBe('One. Two. Three.');
  }).toPass(RECOVERY_OPTIONS);
  deviceA.kill();
});

test('scripts sync while Redis is down', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(
    'One.',
    stack.apiUrl,
  );
  await deviceA.append(scriptId, ' Two.');

  await runWithoutRedis(async () => {
    expect(await deviceA.sync()).toBe('synced');
    await deviceB.sync();
  });

  expect(await deviceB.readText(scriptId)).toBe('One. Two.');
});

test('sign-in is a 503 until Redis has restarted', async () => {
  const account = await createAccount({}, stack.apiUrl);

  await runWithoutRedis(() =>
    expect(signIn(account, stack.apiUrl)).rejects.toMatchObject({
      status: 503,
      code: 'service_unavailable',
    }),
  );

  await expect(() => signIn(account, stack.apiUrl)).toPass(RECOVERY_OPTIONS);
});

test('change events resume after Redis has restarted', async () => {
  const { account, scriptId, author } = await uploadScript('', stack.apiUrl);
  const { tokens } = await signIn(account, stack.apiUrl);
  const socket = io(stack.apiUrl, {
    transports: ['websocket'],
    auth: { token: tokens.accessToken },
  });
  await expect.poll(() => socket.connected).toBe(true);
  let eventCount = 0;
  socket.on('changed', () => (eventCount += 1));

  await runWithoutRedis(() => author.sync());

  await expect(async () => {
    await author.append(scriptId, 'a');
    await author.sync();
    expect(eventCount).toBeGreaterThan(0);
  }).toPass(RECOVERY_OPTIONS);
  socket.disconnect();
});

test('a worker runs tasks after Redis has restarted', async () => {
  async function expectPurgeToRun(): Promise<void> {
    runSql(
      stack,
      "INSERT INTO magic_links VALUES ('hash', 'nila@example.com', '2000-01-01', false)",
    );
    stack.sendTask('sceneway.auth.tasks.purge_expired_credentials');
    await expect
      .poll(() => runSql(stack, 'TABLE magic_links'), RECOVERY_OPTIONS)
      .toBe('');
  }
  stack.processes.worker.start();
  await expectPurgeToRun();

  await stack.processes.redis.stop('SIGKILL');
  stack.processes.redis.start();

  await expectPurgeToRun();
});
