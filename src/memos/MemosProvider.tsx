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
import { useSyncParticipant } from '../sync/hooks';
import { isPaymentRequiredError } from '../sync/syncApi';
import { MemoContext } from './hooks';
import { createMemoApi } from './memoApi';
import { MemoService } from './MemoService';

/** Fixed at mount: this profile's memos never use the next profile's client. */
function useCreateMemoService(): MemoService {
  const { t } = useTranslation('memos');
  const storage = useStorage();
  const platform = usePlatform();
  const api = useApi();
  const showToast = useShowToast();
  const refreshProfile = useRefreshProfile();
  const [service] = useState(
    () =>
      new MemoService({
        storage,
        platform,
        api: createMemoApi(api, platform.recorder),
        onRecordingFinished: ({ status, endReason }) => {
          if (status === 'failed') {
            showToast({ tone: 'error', message: t('toast.lost') });
          } else if (endReason) {
            showToast({ message: t(`toast.${endReason}`) });
          }
        },
        onError: error => {
          if (isPaymentRequiredError(error)) {
            void refreshProfile();
          } else if (!(
            error instanceof NetworkError || error instanceof ApiError
          )) {
            console.error(error);
          }
        },
      }),
  );
  return service;
}

export function MemosProvider({ children }: PropsWithChildren): ReactElement {
  const service = useCreateMemoService();
  const { profile, isExpired } = useSignedInSession();
  const isOnline = useIsOnline() && !isExpired;
  const isPro = profile.tier === 'pro';

  useSyncParticipant(service);
  useEffect(() => service.start(), [service]);
  useEffect(
    () => service.queue.setConditions({ isOnline, isPro }),
    [service, isOnline, isPro],
  );
  useEffect(() => {
    if (isOnline) {
      void service.refreshLanguages();
    }
  }, [service, isOnline]);

  return <MemoContext value={service}>{children}</MemoContext>;
}
