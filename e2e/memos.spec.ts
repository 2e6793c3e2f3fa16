import { ScriptEditor, createScript, openNewScript } from './support/editor';
import { createAccount, expect, test } from './support/fixtures';
import { openScript } from './support/library';
import {
  allowMicrophone,
  denyMicrophone,
  getMemoRows,
  openRecorder,
  recordMemo,
  refuseUploads,
  startRecording,
  suspendUploads,
  waitForTranscript,
} from './support/memos';

const SCRIPT = 'INT. BARN - DAY\n\nRain falls.\n\nCUT TO:';

test.beforeEach(({ device }) => allowMicrophone(device));

test('acceptance 9: a memo recorded offline is transcribed online and inserted at the cursor', async ({
  device,
}) => {
  test.slow();
  const editor = await openNewScript(device, SCRIPT, { tier: 'pro' });
  const memo = getMemoRows(device);
  await editor.moveCaretAfter('Rain falls.');
  await device.goOffline();
  await openRecorder(device);

  await recordMemo(device, 20);
  await expect(memo).toContainText('Queued · waiting for a connection');

  const resumeUploads = await suspendUploads(device);
  await device.goOnline();
  await expect(memo).toContainText('Uploading');
  resumeUploads();
  await expect(memo).toContainText('Transcribing');
  await waitForTranscript(device);

  await device.tapButton('Insert');
  await expect
    .poll(() => editor.getText())
    .toMatch(/^INT\. BARN - DAY\n\nRain falls\.\n\n.*young man.*\n\nCUT TO:$/);

  await device.page.getByRole('button', { name: 'Undo' }).last().click();
  await editor.expectText(SCRIPT);
});

test('acceptance 10: a denied microphone shows an explanation and Open Settings', async ({
  device,
  page,
}) => {
  await denyMicrophone(device);
  await openNewScript(device);

  await openRecorder(device);

  await expect(page.getByText(/needs the microphone/)).toBeVisible();
  const settingsOpened = page.waitForEvent('console', message =>
    message.text().includes('system settings'),
  );
  await device.tapButton('Open Settings');
  await settingsOpened;
});

test('a free writer’s memo stays queued and goes up after upgrading', async ({
  device,
  page,
}) => {
  await openNewScript(device, SCRIPT, { tier: 'free' });
  await openRecorder(device);
  await recordMemo(device);
  await expect(page.getByText('Transcription is a Pro feature')).toBeVisible();
  await expect(getMemoRows(device)).toContainText('Queued');

  await device.tapButton('Upgrade');
  const uploaded = page.waitForResponse('**/memos');
  await device.tapButton('Subscribe');

  expect((await uploaded).status()).toBe(202);
});

test('a recording that a crash cut off is recovered and transcribed', async ({
  device,
  page,
}) => {
  await openNewScript(device, SCRIPT, { tier: 'pro' });
  await openRecorder(device);
  await startRecording(device, 5);

  await device.launch();

  await expect(page.getByText(/voice memo was recovered/)).toBeVisible();
  await new ScriptEditor(page).expectText(SCRIPT);
  await openRecorder(device);
  await waitForTranscript(device);
});

test('a refused memo shows the reason and still plays', async ({
  device,
  page,
}) => {
  await refuseUploads(device, 'audio_too_long');
  await openNewScript(device, SCRIPT, { tier: 'pro' });
  await openRecorder(device);

  await recordMemo(device);

  await expect(page.getByText(/longer than 10 minutes/)).toBeVisible();
  await device.tapButton('Retry');
  await expect(getMemoRows(device)).toContainText('Failed · 2 tries left');
  await device.tapButton('Play');
  await expect(getMemoRows(device)).toContainText(/0:0[1-9]\s\/\s0:/);
});

test('another device receives, plays and deletes a memo', async ({
  device,
  createDevice,
}) => {
  test.slow();
  const account = await createAccount({ tier: 'pro' });
  await device.signIn(account);
  await createScript(device, SCRIPT);
  await openRecorder(device);
  await recordMemo(device);
  const tablet = await createDevice();
  await tablet.signIn(account);
  await openScript(tablet.page, 'Untitled');
  await openRecorder(tablet);

  await waitForTranscript(tablet);
  await tablet.tapButton('Play');
  await expect(getMemoRows(tablet)).toContainText(/0:0[1-9]\s\/\s0:/);
  await tablet.tapButton('Show more');
  await tablet.tapButton('Delete memo');
  await tablet.tapButton('Delete');

  await expect(getMemoRows(device)).toHaveCount(0);
});
