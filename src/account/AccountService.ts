import { createStore } from 'zustand/vanilla';
import { unwrap, type Schemas } from '../api/client';
import { isUnauthorized } from '../api/errors';
import { SessionManager, type SessionOptions } from './SessionManager';
import type {
  AccountPrompt,
  MagicLinkState,
  SignInMethod,
  SignInResponse,
} from './types';

interface AccountState {
  prompt: AccountPrompt | null;
  magicLink: MagicLinkState;
}

const MAGIC_LINK_PATTERN = /^sceneway:\/\/sign-in\/?\?token=([\w-]*)/;

function getSignInPrompt(response: SignInResponse): AccountPrompt | null {
  if (response.isNewAccount) {
    return { type: 'accountCreated' };
  }
  return response.wasPasswordCleared ? { type: 'passwordCleared' } : null;
}

/** The account flows: signing in, magic links, the password and deletion. */
export class AccountService {
  readonly sessions: SessionManager;
  readonly store = createStore<AccountState>(() => ({
    prompt: null,
    magicLink: { status: 'idle' },
  }));

  constructor(options: SessionOptions) {
    this.sessions = new SessionManager(options);
  }

  setPrompt(prompt: AccountPrompt | null): void {
    this.store.setState({ prompt });
  }

  async signIn(body: Schemas['SignInRequest']): Promise<void> {
    const { http } = this.sessions.api;
    const response = await unwrap(http.POST('/auth/signin', { body }));
    await this.completeSignIn(response, 'password');
  }

  async completeSignIn(
    response: SignInResponse,
    method: SignInMethod,
  ): Promise<void> {
    await this.sessions.startSession(response, method);
    // A link opened from the password form resets a forgotten password, so the form stays.
    const { prompt } = this.store.getState();
    this.store.setState({
      prompt:
        getSignInPrompt(response) ??
        (prompt?.type === 'password' ? prompt : null),
      magicLink: { status: 'idle' },
    });
  }

  async requestMagicLink(email: string): Promise<void> {
    const { http } = this.sessions.api;
    await unwrap(http.POST('/auth/magic', { body: { email } }));
  }

  /** Ignores any URL that is not a sign-in link. */
  async openLink(url: string): Promise<void> {
    const token = MAGIC_LINK_PATTERN.exec(url)?.[1];
    if (token !== undefined) {
      await this.signInWithMagicToken(token);
    }
  }

  /** Never rejects: a failure is reported in the `magicLink` state. */
  async signInWithMagicToken(token: string): Promise<void> {
    if (this.store.getState().magicLink.status === 'verifying') {
      return;
    }
    this.store.setState({ magicLink: { status: 'verifying' } });
    try {
      const response = await this.verifyMagicToken(token);
      const session = this.sessions.getSignedInSession();
      if (session && session.profile.email !== response.profile.email) {
        // Anyone can send a link to their own account, so switching needs consent.
        this.setPrompt({ type: 'switchAccount', response });
      } else {
        await this.completeSignIn(response, 'magicLink');
      }
      this.resetMagicLink();
    } catch (error) {
      this.store.setState({ magicLink: { status: 'failed', token, error } });
    }
  }

  resetMagicLink(): void {
    this.store.setState({ magicLink: { status: 'idle' } });
  }

  async changePassword(body: Schemas['PasswordChangeRequest']): Promise<void> {
    await unwrap(this.sessions.api.http.PUT('/account/password', { body }));
    const session = this.sessions.getSignedInSession();
    if (session) {
      this.sessions.setProfile({ ...session.profile, hasPassword: true });
    }
  }

  /** Deletes nothing on the device until the server has confirmed. */
  async deleteAccount(
    profileId: string,
    deleteLocalData: () => Promise<void>,
  ): Promise<void> {
    await unwrap(this.sessions.api.http.DELETE('/account'));
    await deleteLocalData();
    await this.sessions.forgetAccount(profileId);
  }

  /** Sends this device's token when it has one, which lets the profile keep its password. */
  private async verifyMagicToken(token: string): Promise<SignInResponse> {
    const { http, authorize } = this.sessions.api;
    const verify = (headers = {}): Promise<SignInResponse> =>
      unwrap(http.POST('/auth/magic/verify', { body: { token }, headers }));
    try {
      return await authorize(accessToken =>
        verify({ Authorization: `Bearer ${accessToken}` }),
      );
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return verify();
    }
  }
}
