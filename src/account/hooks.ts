import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/client';
import { createRequiredContext } from '../hooks/createRequiredContext';
import type { AccountService } from './AccountService';
import type { Profile, Session, SignedInSession } from './types';

export const [AccountContext, useAccount] =
  createRequiredContext<AccountService>('AccountProvider');

export function useSession(): Session {
  return useStore(useAccount().sessions.store, state => state.session);
}

/** For components that mount only while signed in. One that outlives a sign-out keeps its value. */
export function useSignedInSession(): SignedInSession {
  const session = useSession();
  const [sessionAtMount] = useState(session);
  const result = session.status === 'signedIn' ? session : sessionAtMount;
  if (result.status !== 'signedIn') {
    throw new Error(`The session is ${result.status}; expected signedIn.`);
  }
  return result;
}

/** The last profile that the server sent. */
export function useProfile(): Profile {
  return useSignedInSession().profile;
}

/** The client's identity changes only when another profile signs in. */
export function useApi(): ApiClient {
  return useStore(useAccount().sessions.store, state => state.api);
}

/** The returned function never rejects: after a failure the last known profile stays. */
export function useRefreshProfile(): () => Promise<void> {
  const { sessions } = useAccount();
  return useCallback(() => sessions.refreshProfile(), [sessions]);
}
