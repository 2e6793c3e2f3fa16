import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  IconButton,
  Sheet,
  Spinner,
  StateMessage,
} from '../../components/ui';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useDateFormatters } from '../../i18n/dates';
import { useStorage } from '../../storage/StorageProvider';
import type { ScriptDocument, SnapshotSummary } from '../../storage/types';
import { space } from '../../theme';
import { useVersionActions } from './useVersionActions';
import { VersionContent } from './VersionContent';

interface Props {
  document: ScriptDocument;
  summary: SnapshotSummary;
  /** An action may have added or removed a version. */
  onChanged(): void;
  /** The sheet has left the screen. */
  onHidden(): void;
}

/** Shows one version. It opens when mounted. */
export function VersionSheet({
  document,
  summary,
  onChanged,
  onHidden,
}: Props): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatDateTime } = useDateFormatters();
  const { height } = useWindowDimensions();
  const { history } = useStorage();
  const [currentText] = useState(() => document.getText());
  const [isVisible, setIsVisible] = useState(true);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isDeletionConfirmed, setIsDeletionConfirmed] = useState(false);
  const { pendingAction, restoreVersion, copyVersion, deleteVersion } =
    useVersionActions(() => {
      setIsVisible(false);
      onChanged();
    });
  const [state] = useAsyncValue(
    useCallback(() => history.readSnapshot(summary), [history, summary]),
  );
  const isDisabled = pendingAction !== null || !isVisible;

  function deleteIfConfirmed(): void {
    if (isDeletionConfirmed) {
      setIsDeletionConfirmed(false);
      void deleteVersion(summary);
    }
  }

  return (
    <Sheet
      title={summary.name ?? formatDateTime(summary.createdAt)}
      isScrollable={false}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      actions={
        summary.reason === 'named' && (
          <IconButton
            icon={Trash}
            iconSize={20}
            color="mutedText"
            label={t('deleteVersion')}
            isDisabled={isDisabled}
            onPress={() => setIsDialogVisible(true)}
          />
        )
      }
      footer={
        state.status === 'ready' && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('saveCopy')}
              isBusy={pendingAction === 'copy'}
              isDisabled={isDisabled}
              onPress={() => copyVersion(state.value)}
              style={styles.button}
            />
            <Button
              label={t('restore')}
              isBusy={pendingAction === 'restore'}
              isDisabled={isDisabled}
              onPress={() => restoreVersion(state.value)}
              style={styles.button}
            />
          </View>
        )
      }
    >
      <View style={[styles.content, { height }]}>
        {state.status === 'loading' && <Spinner />}
        {state.status === 'failed' && (
          <StateMessage
            icon={FileX}
            tone="danger"
            title={t('unreadable.title')}
            message={t('unreadable.message')}
          />
        )}
        {state.status === 'ready' && (
          <VersionContent
            versionText={state.value.text}
            currentText={currentText}
          />
        )}
      </View>
      <ConfirmDialog
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isVisible={isDialogVisible}
        onConfirm={() => {
          setIsDeletionConfirmed(true);
          setIsDialogVisible(false);
        }}
        onClose={() => setIsDialogVisible(false)}
        onHidden={deleteIfConfirmed}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 140, paddingHorizontal: space.md },
});
