import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast';
import { Button, Screen, Spinner, StateMessage } from '../components/ui';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { usePlatform } from '../platform';
import { StorageContext } from './context';
import { UnsupportedSchemaError } from './errors';
import { openStorage } from './openStorage';
import type { ScriptRepository } from './ScriptRepository';

export { useStorage } from './context';

interface Props extends PropsWithChildren {
  profileId: string;
}

function closeStorage(storage: ScriptRepository): void {
  void storage.suspend().then(() => storage.dispose());
}

function useStorageLifecycle(storage: ScriptRepository | null): void {
  const { t } = useTranslation('storage');
  const { appState } = usePlatform();
  const showToast = useShowToast();

  // Runs after the effects of the children, which register the attachments.
  useEffect(() => {
    if (!storage) {
      return;
    }
    storage.purgeExpiredScripts().catch(console.error);
    return appState.subscribe(state => {
      if (state === 'active') {
        storage.purgeExpiredScripts().catch(console.error);
      } else {
        void storage.suspend();
      }
    });
  }, [storage, appState]);

  useEffect(
    () =>
      storage?.subscribeToSaveState(() => {
        if (storage.getSaveState() === 'failed') {
          showToast({ tone: 'error', message: t('saveFailed') });
        }
      }),
    [storage, showToast, t],
  );
}

export function StorageProvider({ profileId, children }: Props): ReactElement {
  const { t } = useTranslation(['storage', 'common']);
  const { keyValueStore, files } = usePlatform();
  const [fallbackTitle] = useState(() => t('untitled'));
  const [state, reload] = useAsyncValue(
    useCallback(
      () => openStorage({ profileId, keyValueStore, files, fallbackTitle }),
      [profileId, keyValueStore, files, fallbackTitle],
    ),
    closeStorage,
  );
  useStorageLifecycle(state.status === 'ready' ? state.value : null);

  if (state.status === 'ready') {
    return <StorageContext value={state.value}>{children}</StorageContext>;
  }
  if (state.status === 'loading') {
    return (
      <Screen isScrollable={false}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <Screen>
      {state.error instanceof UnsupportedSchemaError ? (
        <StateMessage
          icon={CircleArrowUp}
          title={t('newerVersion.title')}
          message={t('newerVersion.message')}
        />
      ) : (
        <StateMessage
          icon={HardDrive}
          tone="danger"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        >
          <Button label={t('common:tryAgain')} onPress={reload} />
        </StateMessage>
      )}
    </Screen>
  );
}
