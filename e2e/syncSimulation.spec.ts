import { expect, test } from '@playwright/test';
import { createAccount, getApiUrl } from './support/accounts';
import { signIn } from './sync/HeadlessDevice';
import { MARKER_PATTERN, Simulation } from './sync/Simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12);

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three devices converge and lose no marker with seed ${seed}`, async () => {
    const account = await createAccount({ tier: 'pro' });
    const simulation = new Simulation(seed, await signIn(account, getApiUrl()));
    try {
      await simulation.run();
      const library = await simulation.readServerLibrary();

      expect(simulation.unexpectedErrors).toEqual([]);
      for (const device of simulation.devices) {
        expect(await device.readLibrary()).toEqual(library);
      }
      const markersByScript = library.map(
        ({ text }): string[] => text.match(MARKER_PATTERN) ?? [],
      );
      expect(markersByScript.flat()).toEqual(
        expect.arrayContaining(simulation.savedMarkers),
      );
      for (const markers of markersByScript) {
        expect(markers).toEqual([...new Set(markers)]);
      }
    } finally {
      simulation.stop();
    }
  });
}
