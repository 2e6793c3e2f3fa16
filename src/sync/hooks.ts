import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useScriptField } from '../storage/hooks';
import type { SyncEngine } from './SyncEngine';
import type { SyncParticipant, SyncStatus } from './types';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncProvider');

interface Sync {
  status: SyncStatus;
  /** `status` in the writer's words. */
  statusText: string;
  /** Never rejects. Resolves the status that the attempt ended with. */
  syncNow(): Promise<SyncStatus>;
  /** True also for a free profile's scripts, which are on this phone only. */
  hasUnsyncedChanges(): boolean;
}

export function useSync(): Sync {
  const { t } = useTranslation('sync');
  const engine = useSyncEngine();
  const status = useStore(engine.store, state => state.status);
  return {
    status,
    statusText: t(`status.${status}`),
    syncNow: () => engine.syncNow(),
    hasUnsyncedChanges: () => engine.hasUnsyncedChanges(),
  };
}

/** The words after "Saved locally" in the editor, or null when sync is off. */
export function useScriptSyncText(scriptId: string): string | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const syncState = useScriptField(scriptId, 'syncState') ?? 'local';
  const isDisabled = useStore(
    useSyncEngine().store,
    state => state.status === 'disabled',
  );
  if (syncState !== 'conflict' && !isOnline) {
    return t('script.offline');
  }
  return isDisabled ? null : t(`script.${syncState}`);
}

/** Call this in a provider that mounts together with `SyncProvider`. */
export function useSyncParticipant(participant: SyncParticipant): void {
  const engine = useSyncEngine();
  useEffect(
    () => engine.registerParticipant(participant),
    [engine, participant],
  );
}
