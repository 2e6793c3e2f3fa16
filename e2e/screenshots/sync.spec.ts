import { expect, test } from '../support/screenshots';
import { createConflict, getScriptRow } from '../sync/scenarios';

const TEXT = `INT. BOATHOUSE - DAY

Nets hang from the rafters.

ANU
We sail on Monday.

RAVI
The tide is wrong.

EXT. JETTY - DUSK

Anu counts the crates twice.

@மீரா
நான் இறங்க மாட்டேன்.

A gull lands on the rail.

CUT TO:
`;

test('conflict on one line', async ({ device, capture }) => {
  await createConflict(device, TEXT, [['Monday', 'Friday', 'Sunday']]);
  await capture('sync-editor-conflict');
  await device.tapButton('Back');
  await capture('sync-library-conflict');
  await getScriptRow(device).getByTestId('script-title').click();
  await capture('conflict');
  await device.goOffline();
  await capture('conflict-offline');
  await device.tapButton('Keep mine');
  await capture('conflict-pending');
  await device.goOnline();
  await expect(device.page.getByText('Nothing to resolve')).toBeVisible();
  await capture('conflict-none');
});

test('conflict in several passages', async ({ device, capture }) => {
  await createConflict(device, TEXT, [
    ['Nets hang from the rafters.', '', 'Wet nets hang from the rafters.'],
    ['இறங்க', 'வர', 'திரும்ப'],
  ]);
  await device.tapButton(/^Resolve/);
  await capture('conflict-passages');
  await device.tapButton('Keep theirs');
  await expect(device.page.getByText(/other version is saved/)).toBeVisible();
  await capture('conflict-resolved');
});
