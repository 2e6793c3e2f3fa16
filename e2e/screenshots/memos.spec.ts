import { openNewScript } from '../support/editor';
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
} from '../support/memos';
import { expect, test } from '../support/screenshots';

const SCRIPT = [
  'INT. SLEEPER CAR - NIGHT',
  'Blue light. MEERA (30s) writes on her knee while the carriage sleeps.',
  'CONDUCTOR\n(whispering)\nThat berth was sold twice.',
].join('\n\n');
const LANGUAGE_NAMES =
  'English Tamil Telugu Kannada Malayalam Hindi Afrikaans Albanian Amharic Arabic Armenian Assamese';

test('recorder of a Pro writer', async ({ device, page, capture }) => {
  test.slow();
  await allowMicrophone(device);
  await openNewScript(device, SCRIPT, { tier: 'pro' });
  await openRecorder(device);
  await capture('memos-empty');

  const resumeUploads = await suspendUploads(device);
  await recordMemo(device, 6);
  await capture('memos-uploading');
  resumeUploads();
  await waitForTranscript(device);
  await refuseUploads(device, 'no_speech');
  await recordMemo(device, 1);
  await expect(getMemoRows(device).first()).toContainText('Failed');
  await device.goOffline();
  await recordMemo(device, 1);
  await startRecording(device, 5);
  await capture('memos-recording');

  await device.tapButton('Close');
  await capture('memos-recording-closed');
  await openRecorder(device);
  await device.setAppState('background');
  await device.setAppState('active');
  await expect(getMemoRows(device)).toHaveCount(4);
  await page.getByRole('button', { name: 'Show more' }).last().click();
  await page.getByRole('button', { name: 'Play' }).last().click();
  await capture('memos-expanded');
  await device.tapButton('Delete memo');
  await capture('memos-delete');
  await device.tapButton('Cancel');
  await device.tapButton('Insert');
  await capture('memos-inserted');
});

test('recorder of a free writer', async ({ device, page, capture }) => {
  const languages = LANGUAGE_NAMES.split(' ').map((name, index) => ({
    code: index === 0 ? 'en' : name,
    name,
  }));
  await page.route('**/memos/languages', route =>
    route.fulfill({ json: { languages } }),
  );
  await denyMicrophone(device);
  await openNewScript(device, SCRIPT, { tier: 'free' });
  await openRecorder(device);
  await capture('memos-denied');

  await allowMicrophone(device);
  await device.setAppState('active');
  await recordMemo(device, 1);
  await capture('memos-free');
  await device.tapButton(/^Spoken language/);
  await capture('memos-languages');
});
