import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShowToast } from '../../../components/toast';
import { Chip, ConfirmDialog, Sheet, Text } from '../../../components/ui';
import {
  useMemoService,
  useRecordingState,
  useScriptMemos,
} from '../../../memos/hooks';
import type { Memo } from '../../../memos/types';
import { space } from '../../../theme';
import { LanguageSheet } from './LanguageSheet';
import { MemoRow } from './MemoRow';
import { RecorderHeader } from './RecorderHeader';

interface Props {
  scriptId: string;
  isVisible: boolean;
  onClose(): void;
  onInsert(transcript: string): void;
  onUpgrade(): void;
}

export function RecorderSheet({
  scriptId,
  isVisible,
  onClose,
  onInsert,
  onUpgrade,
}: Props): ReactElement {
  const { t } = useTranslation(['memos', 'common']);
  const showToast = useShowToast();
  const service = useMemoService();
  const memos = useScriptMemos(scriptId);
  const language = useStore(service.languages.store, state => state.selected);
  const isRecording = useRecordingState(state => state.isRecording);
  const isDenied = useRecordingState(state => state.permission === 'denied');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [memoToDelete, setMemoToDelete] = useState<Memo | null>(null);

  function confirmDeletion(): void {
    if (memoToDelete) {
      service.deleteMemo(memoToDelete).catch(error => {
        console.error(error);
        showToast({ tone: 'error', message: t('toast.deleteFailed') });
      });
    }
    setMemoToDelete(null);
  }

  return (
    <Sheet
      title={t('title')}
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      actions={
        <Chip
          icon={Languages}
          label={language.name}
          accessibilityLabel={t('language.button', { name: language.name })}
          isDisabled={isRecording}
          onPress={() => setIsChoosingLanguage(true)}
        />
      }
    >
      <FlatList
        data={memos}
        keyExtractor={memo => memo.id}
        renderItem={({ item }) => (
          <MemoRow memo={item} onInsert={onInsert} onDelete={setMemoToDelete} />
        )}
        ListHeaderComponent={
          <RecorderHeader scriptId={scriptId} onUpgrade={onUpgrade} />
        }
        ListEmptyComponent={
          isDenied ? null : (
            <Text
              variant="footnote"
              color="mutedText"
              align="center"
              style={styles.empty}
            >
              {t('empty')}
            </Text>
          )
        }
      />
      <LanguageSheet
        isVisible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
      <ConfirmDialog
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isVisible={memoToDelete !== null}
        onConfirm={confirmDeletion}
        onClose={() => setMemoToDelete(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: {
    maxWidth: 340,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
});
