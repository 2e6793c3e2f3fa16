import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/toast';
import { Button, Screen, Spinner } from '../../components/ui';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentGate } from '../../storage/DocumentGate';
import { ReadFailure } from '../../storage/ReadFailure';
import { useStorage } from '../../storage/StorageProvider';
import type { ScriptDocument, SnapshotSummary } from '../../storage/types';
import { TitleSheet } from '../Library/TitleSheet';
import { VersionList } from './VersionList';
import { VersionSheet } from './VersionSheet';

interface Props {
  document: ScriptDocument;
}

function ScriptHistory({ document }: Props): ReactElement {
  const { t } = useTranslation('history');
  const storage = useStorage();
  const showToast = useShowToast();
  const { scriptId } = document;
  const [isNaming, setIsNaming] = useState(false);
  const [selection, setSelection] = useState<SnapshotSummary | null>(null);
  const [state, reload] = useAsyncValue(
    useCallback(
      () => storage.history.listSnapshots(scriptId),
      [storage, scriptId],
    ),
  );

  async function saveNamedVersion(name: string): Promise<void> {
    try {
      await storage.takeSnapshot(scriptId, 'named', name);
      reload();
    } catch {
      showToast({ tone: 'error', message: t('saveFailed') });
    }
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        <Button
          icon={BookmarkPlus}
          label={t('saveVersion')}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      {state.status === 'loading' && <Spinner />}
      {state.status === 'failed' && <ReadFailure onRetry={reload} />}
      {state.status === 'ready' && (
        <VersionList snapshots={state.value} onSelect={setSelection} />
      )}
      {selection && (
        <VersionSheet
          key={selection.id}
          document={document}
          summary={selection}
          onChanged={reload}
          onHidden={() => setSelection(null)}
        />
      )}
      <TitleSheet
        heading={t('saveVersion')}
        label={t('nameLabel')}
        hint={t('nameHint')}
        emptyMessage={t('nameEmpty')}
        initialValue=""
        isVisible={isNaming}
        onSubmit={saveNamedVersion}
        onClose={() => setIsNaming(false)}
      />
    </Screen>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  return (
    <DocumentGate scriptId={route.params.scriptId}>
      {document => <ScriptHistory document={document} />}
    </DocumentGate>
  );
}
