import CircleUser from 'lucide-react-native/icons/circle-user';
import Import from 'lucide-react-native/icons/import';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  Screen,
  SearchField,
  Spinner,
  StateMessage,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useSetting } from '../../settings';
import { useStorage } from '../../storage/StorageProvider';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, space } from '../../theme';
import { useImportScript } from '../../transfer/useImportScript';
import { ScriptList } from './ScriptList';
import { findUnusedTitle, searchScripts, sortScripts } from './selectScripts';
import { SortButton } from './SortButton';
import { useLibraryScripts } from './useLibraryScripts';

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation(['library', 'storage']);
  const insets = useSafeAreaInsets();
  const storage = useStorage();
  const { importScript, isImporting } = useImportScript();
  const { scripts, currentMinute } = useLibraryScripts();
  const [sortOrder, setSortOrder] = useSetting('librarySortOrder');
  const [query, setQuery] = useState('');

  const activeScripts = useMemo(
    () =>
      sortScripts(
        scripts.filter(script => script.deletedAt === null),
        sortOrder,
      ),
    [scripts, sortOrder],
  );
  const matchingScripts = useMemo(
    () => searchScripts(activeScripts, query),
    [activeScripts, query],
  );
  const deletedCount = scripts.length - activeScripts.length;

  // Reopens the script that was open when the app last ended.
  useEffect(() => {
    const scriptId = storage.getOpenScriptId();
    if (scriptId !== null) {
      navigation.navigate('Editor', { scriptId });
    }
  }, [storage, navigation]);

  function openNewScript(scriptId: string): void {
    setQuery('');
    navigation.navigate('Editor', { scriptId });
  }

  function createScript(): void {
    // The second tap of a double tap arrives after the editor took the focus.
    if (!navigation.isFocused()) {
      return;
    }
    const untitled = t('storage:untitled');
    const title = findUnusedTitle(storage.listScripts(), number =>
      number === 1 ? untitled : t('numberedTitle', { title: untitled, number }),
    );
    openNewScript(storage.createScript({ title }).id);
  }

  async function importFile(): Promise<void> {
    const scriptId = await importScript();
    if (scriptId !== null) {
      openNewScript(scriptId);
    }
  }

  const deletedLink =
    deletedCount > 0 ? (
      <Button
        variant="plain"
        size="small"
        label={t('deleted.link', { count: deletedCount })}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    ) : null;

  return (
    <Screen isScrollable={false}>
      <View style={styles.column}>
        <View style={styles.header}>
          <Text role="heading" variant="largeTitle" style={styles.fill}>
            {t('title')}
          </Text>
          {activeScripts.length > 1 && (
            <SortButton order={sortOrder} onChange={setSortOrder} />
          )}
          <IconButton
            icon={Import}
            label={t('importScript')}
            isDisabled={isImporting}
            onPress={importFile}
          />
          <IconButton
            icon={CircleUser}
            label={t('account')}
            onPress={() => navigation.navigate('Account')}
          />
        </View>
        {isImporting && <Spinner message={t('importing')} />}
        {!isImporting && activeScripts.length === 0 && (
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <StateMessage
              icon={PenLine}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button
                icon={Plus}
                label={t('newScript')}
                onPress={createScript}
              />
              <Button
                variant="plain"
                label={t('importFile')}
                onPress={importFile}
              />
              {deletedLink}
            </StateMessage>
          </ScrollView>
        )}
        {!isImporting && activeScripts.length > 0 && (
          <>
            <SearchField
              label={t('search')}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
            <ScriptList
              scripts={matchingScripts}
              query={query}
              currentMinute={currentMinute}
              footer={deletedLink}
            />
            <Button
              icon={Plus}
              label={t('newScript')}
              onPress={createScript}
              style={[styles.newButton, { bottom: insets.bottom + space.lg }]}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.xl,
    paddingEnd: 6,
    paddingVertical: space.md,
  },
  search: { marginHorizontal: space.lg, marginBottom: space.lg },
  emptyContent: { flexGrow: 1, paddingBottom: 4 * space.xxl },
  newButton: {
    position: 'absolute',
    end: space.lg,
    minHeight: 56,
    boxShadow: FLOATING_SHADOW,
  },
});
