/** The app's storage and sync code against the real server, with no screens. */
import { expect, test } from '@playwright/test';
import { updateProfile } from './support/accounts';
import { type HeadlessDevice, sendRequest } from './sync/HeadlessDevice';
import {
  createChangedParticipant,
  launchHeadlessDevice,
  shareScript,
  syncInTurn,
  TITLE,
  uploadScript,
} from './sync/scenarios';

const TEXT = 'One.\n\nTwo.\n\nThree.';

async function dropResponse(request: Request): Promise<Response> {
  await sendRequest(request);
  throw new Error('The response was dropped');
}

function recordRequests(device: HeadlessDevice): string[] {
  const paths: string[] = [];
  device.transport = request => {
    paths.push(new URL(request.url).pathname);
    return sendRequest(request);
  };
  return paths;
}

test('a pulled script survives a kill with no op queued', async () => {
  const { scriptId, deviceB } = await shareScript(TEXT);

  await deviceB.launch();

  expect(await deviceB.readText(scriptId)).toBe(TEXT);
  expect(deviceB.engine.hasUnsyncedChanges()).toBe(false);
});

test('offline edits across a restart apply once after a dropped response', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript('One.');
  await deviceA.append(scriptId, ' Two.');
  await deviceA.launch();
  await deviceA.append(scriptId, ' Three.');
  deviceA.interceptNextPush(dropResponse);

  expect(await deviceA.sync()).toBe('failed');
  await syncInTurn(deviceA, deviceB);

  expect(await deviceA.readText(scriptId)).toBe('One. Two. Three.');
  expect(await deviceB.readText(scriptId)).toBe('One. Two. Three.');
});

test('text typed while a push is in flight survives the merge', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  await deviceB.replace(scriptId, 'One', 'Uno 🎬');
  await deviceB.sync();
  await deviceA.replace(scriptId, 'Three', 'மூன்று');
  deviceA.interceptNextPush(async request => {
    await deviceA.append(scriptId, ' Four.');
    return sendRequest(request);
  });

  await syncInTurn(deviceA, deviceA, deviceB);

  const expected = 'Uno 🎬.\n\nTwo.\n\nமூன்று. Four.';
  expect(await deviceA.readText(scriptId)).toBe(expected);
  expect(await deviceB.readText(scriptId)).toBe(expected);
});

test('the text from before a merge stays in the version history', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  await deviceB.replace(scriptId, 'One', 'Uno');
  await deviceA.replace(scriptId, 'Three', 'Tres');

  await syncInTurn(deviceB, deviceA);

  expect(await deviceA.storage.history.listSnapshots(scriptId)).toContainEqual(
    expect.objectContaining({ reason: 'beforeMerge' }),
  );
});

test('a device does not download its own changes', async () => {
  const { scriptId, deviceA } = await shareScript(TEXT);
  await deviceA.append(scriptId, ' Four.');
  await deviceA.sync();
  const pulledScripts: unknown[] = [];
  deviceA.transport = async request => {
    const response = await sendRequest(request);
    pulledScripts.push(...(await response.clone().json()).scripts);
    return response;
  };

  expect(await deviceA.sync()).toBe('synced');

  expect(pulledScripts).toEqual([]);
});

test('a refused patch is rebased and still merges', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  await deviceB.replace(scriptId, 'One', 'Uno');
  await deviceB.sync();
  await deviceA.replace(scriptId, 'Three', 'Tres');
  deviceA.interceptNextPush(async request => {
    const body = JSON.stringify({ ...(await request.json()), checksum: 1 });
    return sendRequest(new Request(request, { body }));
  });

  expect(await deviceA.sync()).toBe('synced');

  expect(await deviceA.readText(scriptId)).toBe('Uno.\n\nTwo.\n\nTres.');
});

test('a pulled patch that does not fit is replaced by the true difference', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  await deviceA.replace(scriptId, 'One', 'Uno');
  await deviceA.sync();
  deviceB.transport = async request => {
    deviceB.transport = sendRequest;
    const page = await (await sendRequest(request)).json();
    page.scripts[0].patches[0].patch[0].end = 999;
    return Response.json(page);
  };

  expect(await deviceB.sync()).toBe('synced');

  expect(await deviceB.readText(scriptId)).toBe('Uno.\n\nTwo.\n\nThree.');
});

test('a damaged outbox leads to a conflict, not to a lost edit', async () => {
  const { scriptId, deviceA } = await shareScript(TEXT);
  await deviceA.append(scriptId, ' Four.');
  for (const key of deviceA.entries.keys()) {
    if (key.includes('/ops/')) {
      deviceA.entries.set(key, 'damaged');
    }
  }
  await deviceA.launch();

  expect(await deviceA.sync()).toBe('conflict');

  expect(await deviceA.readText(scriptId)).toBe(`${TEXT} Four.`);
});

test('a NUL in the text does not stop the script from syncing', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript('One.');
  await deviceA.append(scriptId, ' Two\0.');

  await syncInTurn(deviceA, deviceB);

  expect(await deviceB.readText(scriptId)).toBe('One. Two.');
});

test('a request on a lost connection does not delay the sync on reconnect', async () => {
  const { scriptId, deviceA } = await shareScript(TEXT);
  await deviceA.append(scriptId, ' Four.');
  deviceA.interceptNextPush(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', reject);
        deviceA.engine.setOnline(false);
      }),
  );
  await deviceA.sync();

  expect(await deviceA.sync()).toBe('synced');
});

test('a damaged script with no base does not hold up the pull', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  for (const key of deviceB.entries.keys()) {
    if (key.endsWith(`${scriptId}/base`) || key.endsWith('/text/manifest')) {
      deviceB.entries.set(key, 'damaged');
    }
  }
  await deviceB.launch();
  await deviceA.append(scriptId, ' Four.');
  await deviceA.sync();
  const { id } = deviceA.storage.createScript({ title: 'New', text: 'Five.' });
  await deviceA.sync();

  await deviceB.sync();

  expect(await deviceB.readText(id)).toBe('Five.');
});

test('one failing script does not hold up another', async () => {
  const { scriptId, deviceA } = await shareScript(TEXT);
  await deviceA.append(scriptId, ' Four.');
  const other = deviceA.storage.createScript({ title: 'Other' });
  deviceA.transport = async request =>
    (await request.clone().text()).includes(scriptId)
      ? new Response(null, { status: 500 })
      : sendRequest(request);

  await deviceA.sync();

  expect(deviceA.storage.getScript(scriptId)?.syncState).toBe('local');
  expect(deviceA.storage.getScript(other.id)?.syncState).toBe('synced');
});

test('a rename, a duplicate and a deletion reach the other device', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  await deviceA.storage.duplicateScript(scriptId, 'Copy');
  deviceA.storage.renameScript(scriptId, 'மழைக்காலம்');
  deviceA.storage.deleteScript(scriptId);

  await syncInTurn(deviceA, deviceB);

  const library = await deviceB.readLibrary();
  expect(library).toEqual(await deviceA.readLibrary());
  expect(library.filter(script => script.isDeleted)).toMatchObject([
    { title: 'மழைக்காலம்' },
  ]);
});

test('a restore reaches the other device', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  deviceA.storage.deleteScript(scriptId);
  await syncInTurn(deviceA, deviceB);

  deviceB.storage.restoreScript(scriptId);
  await syncInTurn(deviceB, deviceA);

  expect(deviceA.storage.getScript(scriptId)?.deletedAt).toBeNull();
});

test('an edit brings back a script that another device deleted', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  deviceA.storage.deleteScript(scriptId);
  await deviceB.append(scriptId, ' Four.');

  await syncInTurn(deviceA, deviceB, deviceA);

  expect(await deviceA.readLibrary()).toMatchObject([
    { isDeleted: false, text: `${TEXT} Four.` },
  ]);
});

test('a participant’s change brings back a script that another device deleted', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  deviceA.storage.deleteScript(scriptId);
  deviceB.engine.registerParticipant(createChangedParticipant());

  await syncInTurn(deviceA, deviceB, deviceA);

  expect(await deviceA.readLibrary()).toMatchObject([{ isDeleted: false }]);
});

test('a script that is restored, edited and deleted again stays deleted', async () => {
  const { scriptId, deviceA } = await shareScript(TEXT);
  deviceA.storage.deleteScript(scriptId);
  await deviceA.sync();
  deviceA.storage.restoreScript(scriptId);
  await deviceA.append(scriptId, ' Four.');
  deviceA.storage.deleteScript(scriptId);

  await deviceA.sync();

  expect(await deviceA.readLibrary()).toMatchObject([{ isDeleted: true }]);
});

test('a script deleted forever while offline is deleted on the other device', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  deviceA.storage.deleteScript(scriptId);
  await deviceA.storage.purgeScript(scriptId);

  await syncInTurn(deviceA, deviceB, deviceA);

  expect(await deviceA.readLibrary()).toEqual([]);
  expect(await deviceB.readLibrary()).toMatchObject([{ isDeleted: true }]);
});

test('a script deleted forever comes back with an edit that it had not seen', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript(TEXT);
  deviceA.storage.deleteScript(scriptId);
  await deviceA.storage.purgeScript(scriptId);
  await deviceB.append(scriptId, ' Four.');

  await syncInTurn(deviceB, deviceA);

  expect(await deviceA.readText(scriptId)).toBe(`${TEXT} Four.`);
});

test('the choice decides only the conflicting passage', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript('A\n\nB\n\nC');
  await deviceA.replace(scriptId, 'A\n\nB', 'A1\n\nB1');
  await deviceB.replace(scriptId, 'B', 'B2');
  await syncInTurn(deviceA, deviceB);
  await deviceB.append(scriptId, '2');

  deviceB.engine.resolveConflict(scriptId, 'theirs');
  await deviceB.sync();

  const library = await deviceB.readLibrary();
  expect(
    Object.fromEntries(library.map(({ title, text }) => [title, text])),
  ).toEqual({
    [TITLE]: 'A1\n\nB1\n\nC2',
    [`${TITLE} (conflict copy)`]: 'A\n\nB2\n\nC2',
  });
});

test('the conflict copy arrives when the choice leaves the server’s text unchanged', async () => {
  const { scriptId, deviceA, deviceB } = await shareScript('One');
  await deviceA.append(scriptId, ' A');
  await deviceB.append(scriptId, ' B');
  await syncInTurn(deviceA, deviceB);

  deviceB.engine.resolveConflict(scriptId, 'theirs');
  await deviceB.sync();

  const texts = (await deviceB.readLibrary()).map(script => script.text);
  expect(texts.sort()).toEqual(['One A', 'One B']);
});

test('a 402 stops further requests', async () => {
  const { account, scriptId, deviceA } = await shareScript(TEXT);
  await updateProfile(account, { tier: 'free' });
  await deviceA.append(scriptId, ' Four.');
  const paths = recordRequests(deviceA);

  expect(await deviceA.sync()).toBe('disabled');

  expect(paths).toEqual(['/sync/pull']);
});

test('renewing merges the edits made during a lapse', async () => {
  const { account, scriptId, deviceA, deviceB } = await shareScript(TEXT);
  await deviceB.replace(scriptId, 'One', 'Uno');
  await deviceB.sync();
  await updateProfile(account, { tier: 'free' });
  await deviceA.sync();
  await deviceA.replace(scriptId, 'Three', 'Tres');
  await deviceA.launch();

  await updateProfile(account, { tier: 'pro' });
  await syncInTurn(deviceA, deviceB);

  expect(await deviceB.readText(scriptId)).toBe('Uno.\n\nTwo.\n\nTres.');
});

test('a new device pulls a library of several pages', async () => {
  const { account, author } = await uploadScript(TEXT);
  for (const title of ['A', 'B', 'C']) {
    author.storage.createScript({ title, text: `${title}\n`.repeat(300_000) });
  }
  await author.sync();
  const device = await launchHeadlessDevice(account);
  const paths = recordRequests(device);

  await device.sync();

  expect(paths).toEqual(['/sync/pull', '/sync/pull']);
  expect(await device.readLibrary()).toEqual(await author.readLibrary());
});

test('a pulled script shows as synced while later pages are loading', async () => {
  const { account, scriptId, author } = await uploadScript(
    'A\n'.repeat(500_000),
  );
  author.storage.createScript({ title: 'Second page' });
  await author.sync();
  const device = await launchHeadlessDevice(account);
  const badges: unknown[] = [];
  device.transport = request => {
    badges.push(device.storage.getScript(scriptId)?.syncState);
    return sendRequest(request);
  };

  await device.sync();

  expect(badges).toEqual([undefined, 'synced']);
});
