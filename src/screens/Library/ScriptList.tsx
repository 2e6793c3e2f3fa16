import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StateMessage } from '../../components/ui';
import { useStorage } from '../../storage/StorageProvider';
import type { ScriptMetadata } from '../../storage/types';
import { space } from '../../theme';
import { ScriptActions } from './ScriptActions';
import { ScriptRow } from './ScriptRow';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 88;

interface Props {
  scripts: ScriptMetadata[];
  query: string;
  currentMinute: number;
  footer: ReactElement | null;
}

export function ScriptList({
  scripts,
  query,
  currentMinute,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const storage = useStorage();
  const insets = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState('');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const selectedScript = storage.getScript(selectedId);

  const openScript = useCallback(
    ({ id, syncState }: ScriptMetadata) =>
      navigation.navigate(syncState === 'conflict' ? 'Conflict' : 'Editor', {
        scriptId: id,
      }),
    [navigation],
  );
  const showActions = useCallback(({ id }: ScriptMetadata) => {
    setSelectedId(id);
    setIsMenuVisible(true);
  }, []);

  return (
    <>
      <FlatList
        testID="script-list"
        data={scripts}
        extraData={currentMinute}
        keyExtractor={script => script.id}
        renderItem={({ item }) => (
          <ScriptRow
            script={item}
            currentMinute={currentMinute}
            onOpen={openScript}
            onShowActions={showActions}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title={t('noResults.title')}
            message={t('noResults.message', { query: query.trim() })}
          />
        }
        ListFooterComponent={footer}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE },
        ]}
      />
      {selectedScript && (
        <ScriptActions
          script={selectedScript}
          isMenuVisible={isMenuVisible}
          onCloseMenu={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
