/** A purge and a database restore, on a server that no other test uses. */
import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { serverDirectory } from '../dev/stack/paths';
import { findPython } from '../dev/stack/python';
import { type Stack, startStack } from '../dev/stack/startStack';
import { runSql } from './support/database';
import {
  createChangedParticipant,
  shareScript,
  syncInTurn,
} from './sync/scenarios';

const SYNC_TABLES = [
  'change_feeds',
  'scripts',
  'script_revisions',
  'script_operations',
];
const PURGE_PROGRAM = `
from dev.worker import celery
celery.tasks["sceneway.sync.tasks.purge_deleted_scripts"]()`;

let stack: Stack;

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  stack = await startStack();
});
test.afterAll(() => stack.stop());

/** Returns a function that puts the sync tables back as they are now. */
function backUpDatabase(): () => void {
  const tableOptions = SYNC_TABLES.map(table => `--table=${table}`);
  const dump = execFileSync('pg_dump', [
    '--data-only',
    ...tableOptions,
    stack.databaseUrl,
  ]);
  return () =>
    runSql(stack, `TRUNCATE ${SYNC_TABLES.join()} CASCADE;\n${dump}`);
}

function purgeDeletedScripts(): void {
  runSql(
    stack,
    "UPDATE scripts SET deleted_at = deleted_at - interval '31 days'",
  );
  execFileSync(findPython(), ['-c', PURGE_PROGRAM], {
    cwd: serverDirectory,
    env: { ...process.env, DATABASE_URL: stack.databaseUrl },
  });
}

test('an edit to a purged script uploads it again', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(
    'One.',
    stack.apiUrl,
  );
  deviceA.storage.deleteScript(scriptId);
  await deviceA.sync();
  await deviceA.storage.purgeScript(scriptId);
  await deviceB.append(scriptId, ' Two.');
  purgeDeletedScripts();

  await syncInTurn(deviceA, deviceB, deviceA);

  expect(await deviceA.readLibrary()).toMatchObject([
    { isDeleted: false, text: 'One. Two.' },
  ]);
});

test('a participant’s change to a purged script uploads it again', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(
    'One.',
    stack.apiUrl,
  );
  deviceA.storage.deleteScript(scriptId);
  await deviceA.sync();
  deviceB.engine.registerParticipant(createChangedParticipant());
  purgeDeletedScripts();

  await syncInTurn(deviceB, deviceA);

  expect(await deviceA.readLibrary()).toMatchObject([
    { isDeleted: false, text: 'One.' },
  ]);
});

test('a purge that a device slept through moves its script to Recently deleted', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(
    'One.',
    stack.apiUrl,
  );
  deviceA.storage.deleteScript(scriptId);
  await deviceA.sync();
  purgeDeletedScripts();

  await deviceB.sync();

  expect(await deviceB.readLibrary()).toMatchObject([
    { isDeleted: true, text: 'One.' },
  ]);
});

test('a script that a restore lost is uploaded again', async () => {
  const { deviceA, deviceB } = await shareScript('One.', stack.apiUrl);
  const restoreDatabase = backUpDatabase();
  const { id } = deviceA.storage.createScript({ title: 'New', text: 'Two.' });
  await deviceA.sync();
  restoreDatabase();

  await syncInTurn(deviceA, deviceB);

  expect(await deviceB.readText(id)).toBe('Two.');
});

test('an edit that a restore lost is a conflict, never an overwrite', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(
    'One.',
    stack.apiUrl,
  );
  const restoreDatabase = backUpDatabase();
  await deviceA.append(scriptId, ' Two.');
  await deviceA.sync();
  restoreDatabase();
  await deviceB.append(scriptId, ' Dos.');
  await deviceB.sync();
  await deviceB.append(scriptId, ' Tres.');
  await deviceB.sync();

  expect(await deviceA.sync()).toBe('conflict');

  expect(await deviceA.readText(scriptId)).toBe('One. Two.');
});
