import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/toast';
import { useDateFormatters } from '../../i18n/dates';
import { fitTitle } from '../../storage/limits';
import { useStorage } from '../../storage/StorageProvider';
import type { Snapshot, SnapshotSummary } from '../../storage/types';

type ActionName = 'restore' | 'copy' | 'delete';

interface VersionActions {
  pendingAction: ActionName | null;
  restoreVersion(snapshot: Snapshot): Promise<void>;
  copyVersion(snapshot: Snapshot): Promise<void>;
  deleteVersion(snapshot: SnapshotSummary): Promise<void>;
}

/** Each action reports its own failure, and calls `onSuccess` otherwise. */
export function useVersionActions(onSuccess: () => void): VersionActions {
  const { t } = useTranslation('history');
  const { formatDate } = useDateFormatters();
  const { history } = useStorage();
  const showToast = useShowToast();
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);

  async function runAction(
    name: ActionName,
    action: () => Promise<void>,
  ): Promise<void> {
    setPendingAction(name);
    try {
      await action();
      onSuccess();
    } catch {
      showToast({ tone: 'error', message: t(`${name}Failed`) });
    } finally {
      setPendingAction(null);
    }
  }

  return {
    pendingAction,
    restoreVersion: snapshot =>
      runAction('restore', async () => {
        await history.restoreSnapshot(snapshot);
        showToast({ tone: 'success', message: t('restored') });
      }),
    copyVersion: snapshot =>
      runAction('copy', async () => {
        const version = snapshot.name ?? formatDate(snapshot.createdAt);
        const { title } = await history.copySnapshot(
          snapshot,
          fitTitle(t('copyTitle', { title: snapshot.title, version })),
        );
        showToast({ tone: 'success', message: t('copied', { title }) });
      }),
    deleteVersion: snapshot =>
      runAction('delete', () => history.deleteSnapshot(snapshot)),
  };
}
