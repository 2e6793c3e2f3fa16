import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSignedInSession } from '../../../account/hooks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMemoService } from '../../../memos/hooks';
import { getRemainingRetryCount } from '../../../memos/memoRules';
import type { Memo } from '../../../memos/types';

/** "Queued · waiting for a connection", or the like. */
export function useMemoStatusText(memo: Memo): string {
  const { t } = useTranslation('memos');
  const { queue } = useMemoService();
  const { profile, isExpired } = useSignedInSession();
  const isOnline = useIsOnline();
  const hasUploadFailed = useStore(queue.store, state => state.hasUploadFailed);
  const percent = useStore(queue.store, state =>
    memo.status === 'uploading' ? Math.round(state.uploadFraction * 100) : 0,
  );

  function getQueuedDetail(): string | null {
    if (profile.tier !== 'pro') {
      return t('detail.needsPro');
    }
    if (!isOnline) {
      return t('detail.offline');
    }
    if (isExpired) {
      return t('detail.needsSignIn');
    }
    return hasUploadFailed ? t('detail.unreachable') : null;
  }

  function getTranscribingDetail(): string | null {
    if (!isOnline) {
      return t('detail.offline');
    }
    return isExpired ? t('detail.needsSignInForResult') : null;
  }

  function getDetail(): string | null {
    switch (memo.status) {
      case 'queued':
        return getQueuedDetail();
      case 'uploading':
        return t('detail.percent', { percent });
      case 'transcribing':
        return getTranscribingDetail();
      case 'done':
        return t('quotedTranscript', { transcript: memo.transcript ?? '' });
      case 'failed':
        return memo.error === 'recording_lost'
          ? null
          : t('detail.triesLeft', { count: getRemainingRetryCount(memo) });
      case 'recording':
        return null;
    }
  }

  const status = t(`status.${memo.status}`);
  const detail = getDetail();
  return detail ? t('statusWithDetail', { status, detail }) : status;
}
