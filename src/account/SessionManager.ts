import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createApiClient,
  unwrap,
  type ApiClient,
  type Tokens,
} from '../api/client';
import { NetworkError, isUnauthorized } from '../api/errors';
import type { Platform } from '../platform/types';
import { SessionRepository, type StoredSession } from './SessionRepository';
import type {
  Profile,
  Session,
  SignedInSession,
  SignInMethod,
  SignInResponse,
} from './types';

export interface SessionOptions extends Pick<
  Platform,
  'apiUrl' | 'keyValueStore' | 'keychain'
> {
  fetch?: (request: Request) => Promise<Response>;
}

interface SessionState {
  session: Session;
  /** Bound to the session's profile, so a late request never gets another account's token. */
  api: ApiClient;
}

/** Who is signed in on this device. Nothing here waits for the network to launch or sign out. */
export class SessionManager {
  readonly store: StoreApi<SessionState>;
  private readonly repository: SessionRepository;
  private tokens: Tokens | null = null;
  private profileRevision = 0;

  constructor(private readonly options: SessionOptions) {
    this.repository = new SessionRepository(
      options.keyValueStore,
      options.keychain,
    );
    this.store = createStore<SessionState>(() => ({
      session: { status: 'restoring' },
      api: this.createApi(null),
    }));
  }

  get api(): ApiClient {
    return this.store.getState().api;
  }

  getSignedInSession(): SignedInSession | null {
    const { session } = this.store.getState();
    return session.status === 'signedIn' ? session : null;
  }

  async restoreSession(): Promise<void> {
    const stored = await this.repository.readSession();
    if (stored) {
      const tokens = await this.repository.readTokens(stored.profile.id);
      this.activateSession(stored, tokens);
    } else {
      this.store.setState({ session: { status: 'signedOut' } });
    }
  }

  async startSession(
    { profile, accessToken, refreshToken }: SignInResponse,
    signInMethod: SignInMethod,
  ): Promise<void> {
    const previousSession = this.getSignedInSession();
    const previousTokens = this.tokens;
    // The same address has a new id after its account was deleted on another device.
    // The scripts on this phone may then be the only copies, so they stay in view.
    const storageId =
      previousSession?.profile.email === profile.email
        ? previousSession.storageId
        : await this.repository.readStorageId(profile.id);
    const stored = { profile, storageId, signInMethod };
    const tokens = { accessToken, refreshToken };
    await this.repository.writeTokens(profile.id, tokens);
    await this.repository.writeSession(stored);
    this.activateSession(stored, tokens);
    this.revokeTokens(previousTokens);
  }

  /** Keeps the account's scripts on the device. */
  async signOut(): Promise<void> {
    const session = this.getSignedInSession();
    if (!session) {
      return;
    }
    this.revokeTokens(this.tokens);
    this.tokens = null;
    this.store.setState({
      session: { status: 'signedOut' },
      api: this.createApi(null),
    });
    await Promise.all([
      this.repository.deleteSession(),
      this.repository.writeTokens(session.profile.id, null),
    ]);
  }

  /** Signs out of an account that no longer exists. */
  async forgetAccount(profileId: string): Promise<void> {
    await this.signOut();
    await this.repository.deleteStorageId(profileId);
  }

  /** Tells the server in the background. Offline, the tokens are only discarded. */
  revokeTokens(tokens: Tokens | null): void {
    if (tokens) {
      const body = { refreshToken: tokens.refreshToken };
      unwrap(this.api.http.POST('/auth/signout', { body })).catch(error =>
        console.warn('Revoking the refresh token failed.', error),
      );
    }
  }

  /** Ignores a profile that is no longer signed in. */
  setProfile(profile: Profile): void {
    const session = this.getSignedInSession();
    if (session?.profile.id !== profile.id) {
      return;
    }
    this.profileRevision += 1;
    this.store.setState({ session: { ...session, profile } });
    this.repository
      .writeSession({ ...session, profile })
      .catch(error => console.warn('Storing the profile failed.', error));
  }

  /** Never rejects: after a failure the last known profile stays. */
  async refreshProfile(): Promise<void> {
    if (!this.tokens) {
      return;
    }
    const revision = ++this.profileRevision;
    try {
      const profile = await unwrap(this.api.http.GET('/account'));
      // A slow response must not replace the result of a later purchase or refresh.
      if (revision === this.profileRevision) {
        this.setProfile(profile);
      }
    } catch (error) {
      if (!(error instanceof NetworkError || isUnauthorized(error))) {
        console.warn('Refreshing the profile failed.', error);
      }
    }
  }

  private activateSession(stored: StoredSession, tokens: Tokens | null): void {
    const profileId = stored.profile.id;
    const isSameProfile = this.getSignedInSession()?.profile.id === profileId;
    this.tokens = tokens;
    this.store.setState({
      session: { status: 'signedIn', ...stored, isExpired: tokens === null },
      api: isSameProfile ? this.api : this.createApi(profileId),
    });
  }

  private async replaceTokens(tokens: Tokens | null): Promise<void> {
    const session = this.getSignedInSession();
    if (!session) {
      return;
    }
    this.tokens = tokens;
    if (tokens === null) {
      this.store.setState({ session: { ...session, isExpired: true } });
    }
    await this.repository.writeTokens(session.profile.id, tokens);
  }

  private createApi(profileId: string | null): ApiClient {
    return createApiClient({
      baseUrl: this.options.apiUrl,
      fetch: this.options.fetch,
      tokenStore: {
        getTokens: () =>
          this.getSignedInSession()?.profile.id === profileId
            ? this.tokens
            : null,
        setTokens: tokens => this.replaceTokens(tokens),
      },
    });
  }
}
