import { expect, test as base } from '@playwright/test';
import { startStack, type Stack } from '../dev/stack/startStack';
import { runSql } from './support/database';
import { createMemoClient, createSpeechFile } from './support/memoUploads';

const POLL_OPTIONS = { timeout: 120_000, intervals: [200] };

const test = base.extend<{ stack: Stack }>({
  stack: async ({}, provide) => {
    const stack = await startStack();
    stack.processes.transcriber.start();
    await provide(stack);
    await stack.stop();
  },
});

test.slow();

async function waitForTranscriptionStart(stack: Stack, memoId: string) {
  const sql = `SELECT run_count FROM memos WHERE id = '${memoId}'`;
  await expect.poll(() => runSql(stack, sql), POLL_OPTIONS).toBe('1');
}

test('a memo is transcribed after its worker was killed', async ({ stack }) => {
  const { transcriber, scheduler } = stack.processes;
  scheduler.start();
  const client = await createMemoClient(stack.apiUrl);
  const memoId = await client.uploadMemo(createSpeechFile(20));
  await waitForTranscriptionStart(stack, memoId);

  await transcriber.stop('SIGKILL');
  expect(await client.fetchStatus(memoId)).toBe('transcribing');
  transcriber.start();

  await expect
    .poll(() => client.fetchStatus(memoId), POLL_OPTIONS)
    .toBe('done');
});

test('another task runs during a 10-minute memo', async ({ stack }) => {
  stack.processes.worker.start();
  const client = await createMemoClient(stack.apiUrl);
  const longMemoId = await client.uploadMemo(createSpeechFile(600));
  await waitForTranscriptionStart(stack, longMemoId);
  const orphanId = await client.uploadMemo(createSpeechFile(1));
  runSql(
    stack,
    `UPDATE memos SET uploaded_at = '2000-01-01' WHERE id = '${orphanId}'`,
  );

  stack.sendTask('sceneway.memos.tasks.purge_orphaned_memos');

  await expect
    .poll(() => client.fetchStatus(orphanId), POLL_OPTIONS)
    .toBeUndefined();
  expect(await client.fetchStatus(longMemoId)).toBe('transcribing');
});
