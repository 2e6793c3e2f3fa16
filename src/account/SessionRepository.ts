import { z } from 'zod';
import type { Tokens } from '../api/client';
import type { Keychain, KeyValueStore } from '../platform/types';
import type { Profile } from './types';

const SESSION_KEY = 'v1/session';
const STORAGE_ID_PREFIX = 'v1/storage-id/';
const TOKENS_SECRET = 'tokens';

const profileSchema: z.ZodType<Profile> = z.object({
  id: z.string(),
  email: z.string(),
  tier: z.enum(['free', 'pro']),
  proUntil: z.string().nullable(),
  welcomeCredits: z.number(),
  aiUsedToday: z.number(),
  aiDailyLimit: z.number(),
  aiUsageDate: z.string(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

const sessionSchema = z.object({
  profile: profileSchema,
  storageId: z.string(),
  signInMethod: z.enum(['password', 'magicLink']),
});

const tokensSchema = z.object({
  profileId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type StoredSession = z.infer<typeof sessionSchema>;

/** Resolves with `null` when the value is missing, damaged or unreadable. */
async function readJson<Value>(
  name: string,
  read: Promise<string | null>,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await read;
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Reading "${name}" failed; a sign-in is required.`, error);
    return null;
  }
}

/** Keeps the profile in the key-value store and the tokens in the keychain. Writes run in order. */
export class SessionRepository {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keychain: Keychain,
  ) {}

  readSession(): Promise<StoredSession | null> {
    const read = this.keyValueStore.getItem(SESSION_KEY);
    return readJson(SESSION_KEY, read, sessionSchema);
  }

  /** Ignores another profile's tokens: on iOS the keychain outlives an uninstall. */
  async readTokens(profileId: string): Promise<Tokens | null> {
    const read = this.keychain.getSecret(TOKENS_SECRET);
    const stored = await readJson(TOKENS_SECRET, read, tokensSchema);
    return stored?.profileId === profileId
      ? { accessToken: stored.accessToken, refreshToken: stored.refreshToken }
      : null;
  }

  async readStorageId(profileId: string): Promise<string> {
    const key = STORAGE_ID_PREFIX + profileId;
    return (await this.keyValueStore.getItem(key)) ?? profileId;
  }

  writeSession(session: StoredSession): Promise<void> {
    return this.enqueueWrite(() =>
      this.keyValueStore.setMany({
        [SESSION_KEY]: JSON.stringify(sessionSchema.parse(session)),
        [STORAGE_ID_PREFIX + session.profile.id]: session.storageId,
      }),
    );
  }

  writeTokens(profileId: string, tokens: Tokens | null): Promise<void> {
    return this.enqueueWrite(() =>
      tokens
        ? this.keychain.setSecret(
            TOKENS_SECRET,
            JSON.stringify({ profileId, ...tokens }),
          )
        : this.keychain.deleteSecret(TOKENS_SECRET),
    );
  }

  deleteSession(): Promise<void> {
    return this.enqueueWrite(() =>
      this.keyValueStore.removeMany([SESSION_KEY]),
    );
  }

  deleteStorageId(profileId: string): Promise<void> {
    return this.enqueueWrite(() =>
      this.keyValueStore.removeMany([STORAGE_ID_PREFIX + profileId]),
    );
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    // The previous write's caller has already received its rejection.
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }
}
