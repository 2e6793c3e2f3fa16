import type { Schemas } from '../api/client';

export type Profile = Schemas['ProfileResponse'];
export type SignInResponse = Schemas['SignInResponse'];
export type SignInMethod = 'password' | 'magicLink';

export interface SignedInSession {
  status: 'signedIn';
  /** The last profile that the server sent. */
  profile: Profile;
  /** Names this account's data on the device. */
  storageId: string;
  signInMethod: SignInMethod;
  /** The server wants a new sign-in. Local data stays available. */
  isExpired: boolean;
}

export type Session =
  { status: 'restoring' } | { status: 'signedOut' } | SignedInSession;

/** A question or a form that can appear over any screen while signed in. */
export type AccountPrompt =
  | { type: 'accountCreated' | 'passwordCleared' | 'password' | 'signInAgain' }
  | { type: 'switchAccount'; response: SignInResponse };

/** The state of the sign-in link that last opened the app. */
export type MagicLinkState =
  | { status: 'idle' | 'verifying' }
  | { status: 'failed'; token: string; error: unknown };
