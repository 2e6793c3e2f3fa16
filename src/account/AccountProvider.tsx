import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { usePlatform, type Links } from '../platform';
import { AccountService } from './AccountService';
import { AccountContext } from './hooks';

async function launchAccount(
  account: AccountService,
  links: Links,
): Promise<void> {
  await account.sessions.restoreSession();
  void account.sessions.refreshProfile();
  const url = await links.getInitialUrl();
  if (url) {
    await account.openLink(url);
  }
}

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [account] = useState(() => new AccountService(platform));

  useEffect(() => {
    const { links, network, appState } = platform;
    const launch = launchAccount(account, links).catch(error =>
      console.warn('Reading the launch link failed.', error),
    );
    const subscriptions = [
      links.subscribe(url => launch.then(() => account.openLink(url))),
      network.subscribe(
        isOnline => isOnline && account.sessions.refreshProfile(),
      ),
      appState.subscribe(
        state => state === 'active' && account.sessions.refreshProfile(),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [account, platform]);

  return <AccountContext value={account}>{children}</AccountContext>;
}
