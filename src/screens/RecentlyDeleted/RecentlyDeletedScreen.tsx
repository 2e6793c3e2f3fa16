import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShowToast } from '../../components/toast';
import { ConfirmDialog, Screen, StateMessage, Text } from '../../components/ui';
import { useListContentStyle } from '../../components/ui/useListContentStyle';
import { useScripts } from '../../storage/hooks';
import { DELETED_RETENTION_DAYS } from '../../storage/limits';
import { useStorage } from '../../storage/StorageProvider';
import { space } from '../../theme';
import { DeletedScriptRow, type DeletedScript } from './DeletedScriptRow';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'deleted' });
  const storage = useStorage();
  const showToast = useShowToast();
  const contentStyle = useListContentStyle();
  const [selectedScript, setSelectedScript] = useState<DeletedScript>();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const scripts = useScripts()
    .filter((script): script is DeletedScript => script.deletedAt !== null)
    .sort((left, right) => right.deletedAt - left.deletedAt);

  function restoreScript({ id, title }: DeletedScript): void {
    storage.restoreScript(id);
    showToast({ tone: 'success', message: t('restored', { title }) });
  }

  function purgeScript({ id, title }: DeletedScript): void {
    setIsDialogVisible(false);
    storage
      .purgeScript(id)
      .catch(() =>
        showToast({ tone: 'error', message: t('purgeFailed', { title }) }),
      );
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlatList
        data={scripts}
        keyExtractor={script => script.id}
        renderItem={({ item }) => (
          <DeletedScriptRow
            script={item}
            onRestore={() => restoreScript(item)}
            onPurge={() => {
              setSelectedScript(item);
              setIsDialogVisible(true);
            }}
          />
        )}
        ListHeaderComponent={
          scripts.length > 0 ? (
            <Text variant="footnote" color="mutedText" style={styles.header}>
              {t('explanation', { days: DELETED_RETENTION_DAYS })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <StateMessage
            icon={Trash}
            title={t('emptyTitle')}
            message={t('emptyMessage', { days: DELETED_RETENTION_DAYS })}
          />
        }
        contentContainerStyle={contentStyle}
      />
      {selectedScript && (
        <ConfirmDialog
          title={t('purgeTitle', { title: selectedScript.title })}
          message={t('purgeMessage')}
          confirmLabel={t('purge')}
          isDestructive
          isVisible={isDialogVisible}
          onConfirm={() => purgeScript(selectedScript)}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xs, paddingBottom: space.sm },
});
