import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  useApi,
  useRefreshProfile,
  useSignedInSession,
} from '../account/hooks';
import { ApiError, NetworkError } from '../api/errors';
import { useShowToast } from '../components/toast';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform';
import { useStorage } from '../storage/StorageProvider';
import { SyncEngineContext } from './hooks';
import { SyncEngine } from './SyncEngine';
import { createSyncApi, isPaymentRequiredError } from './syncApi';
import { watchServer } from './watchServer';

/** Syncs on returning to the app, and on leaving it, before it is suspended. */
function useForegroundSync(engine: SyncEngine): boolean {
  const { appState } = usePlatform();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(
    () =>
      appState.subscribe(state => {
        if (state !== 'inactive') {
          setIsInForeground(state === 'active');
          void engine.syncNow();
        }
      }),
    [appState, engine],
  );
  return isInForeground;
}

/** The status stays `failed` across retries, so one outage gives one toast. */
function useSyncToasts(engine: SyncEngine): void {
  const { t } = useTranslation('sync');
  const showToast = useShowToast();
  useEffect(
    () =>
      engine.store.subscribe(({ status }, previous) => {
        if (status === 'failed' && previous.status !== 'failed') {
          showToast({ tone: 'error', message: t('toast.failed') });
        }
      }),
    [engine, showToast, t],
  );
}

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('sync');
  const storage = useStorage();
  const showToast = useShowToast();
  const refreshProfile = useRefreshProfile();
  const { profile, isExpired } = useSignedInSession();
  const isOnline = useIsOnline();
  // Fixed at mount: this profile's scripts never use the next profile's client.
  const [api] = useState(useApi());
  const [engine] = useState(
    () =>
      new SyncEngine({
        storage,
        api: createSyncApi(api),
        onError: error => {
          if (isPaymentRequiredError(error)) {
            showToast({ message: t('toast.lapsed') });
            void refreshProfile();
          } else if (!(
            error instanceof NetworkError || error instanceof ApiError
          )) {
            console.error(error);
          }
        },
      }),
  );
  const isEnabled = profile.tier === 'pro' && !isExpired;
  const isInForeground = useForegroundSync(engine);
  useSyncToasts(engine);

  // A renewal changes `proUntil`, also when this device never saw the lapse.
  useEffect(
    () => engine.setEnabled(isEnabled),
    [engine, isEnabled, profile.proUntil],
  );
  useEffect(() => engine.setOnline(isOnline), [engine, isOnline]);

  // Runs after the effects of the children, which register the participants.
  useEffect(() => {
    engine.start();
    return () => engine.stop();
  }, [engine]);

  useEffect(
    () =>
      isEnabled && isOnline && isInForeground
        ? watchServer(engine, api)
        : undefined,
    [engine, api, isEnabled, isOnline, isInForeground],
  );

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
