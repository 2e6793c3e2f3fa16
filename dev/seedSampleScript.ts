/** Gives each test login of server/dev/profiles.py the sample script. */
import {
  createApiClient,
  unwrap,
  type Schemas,
  type Tokens,
} from '../src/api/client';
import type { Platform } from '../src/platform/types';
import { openStorage } from '../src/storage/openStorage';
import { toText } from '../src/storage/text/toText';
import { ChecksumCache } from '../src/sync/checksum';
import { sampleScript } from './sampleScript';

const FREE_EMAIL = 'free@sceneway.test';
const PRO_LOGIN = { email: 'pro@sceneway.test', password: 'sceneway-dev' };
const SEEDED_KEY = 'dev/isSampleSeeded';
/** Serves as the script's id and the push's id, which makes a repeated push a no-op. */
const SAMPLE_ID = '5ce0a000-0000-4000-8000-000000000001';

/** A free profile never syncs, so its copy is created on the device, at the first launch. */
export async function seedFreeLogin({
  apiUrl,
  keyValueStore,
  files,
}: Platform): Promise<void> {
  if (await keyValueStore.getItem(SEEDED_KEY)) {
    return;
  }
  const response = await fetch(`${apiUrl}/dev/profiles`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: FREE_EMAIL }),
  });
  const profile: Schemas['ProfileResponse'] = await response.json();
  const storage = await openStorage({
    profileId: profile.id,
    keyValueStore,
    files,
  });
  storage.createScript({
    title: sampleScript.title,
    text: sampleScript.fountain,
  });
  await storage.flush();
  storage.dispose();
  await keyValueStore.setMany({ [SEEDED_KEY]: 'true' });
}

export async function seedProLogin(apiUrl: string): Promise<void> {
  let tokens: Tokens | null = null;
  const { http } = createApiClient({
    baseUrl: apiUrl,
    tokenStore: { getTokens: () => tokens, setTokens: () => {} },
  });
  tokens = await unwrap(http.POST('/auth/signin', { body: PRO_LOGIN }));
  const { title, fountain } = sampleScript;
  await unwrap(
    http.POST('/sync/push', {
      body: {
        opId: SAMPLE_ID,
        scriptId: SAMPLE_ID,
        baseVersion: 0,
        title,
        patch: [{ start: 0, end: 0, text: fountain }],
        checksum: new ChecksumCache().getChecksum(toText(fountain)),
      },
    }),
  );
}
