import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  ChoiceRow,
  Divider,
  SearchField,
  Sheet,
  Text,
} from '../../../components/ui';
import { useMemoService } from '../../../memos/hooks';
import { getComparisonKey } from '../../../text/comparison';
import { space } from '../../../theme';

const MIN_SEARCHABLE_COUNT = 10;

interface Props {
  isVisible: boolean;
  onClose(): void;
}

export function LanguageSheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation('memos');
  const service = useMemoService();
  const { languages, selected } = useStore(service.languages.store);
  const [query, setQuery] = useState('');
  const available = languages ?? [selected];
  const matches = available.filter(({ name }) =>
    getComparisonKey(name).includes(getComparisonKey(query.trim())),
  );
  const note = languages ? 'language.note' : 'language.notLoaded';

  useEffect(() => {
    if (isVisible) {
      void service.refreshLanguages();
    }
  }, [service, isVisible]);

  return (
    <Sheet
      title={t('language.title')}
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      onHidden={() => setQuery('')}
    >
      {available.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('language.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        role="radiogroup"
        data={matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ChoiceRow
            label={item.name}
            isSelected={item.code === selected.code}
            onPress={() => {
              service.languages.selectLanguage(item);
              onClose();
            }}
          />
        )}
      />
      <Text variant="footnote" color="mutedText" style={styles.note}>
        {t(matches.length === 0 ? 'language.noMatch' : note)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  note: { paddingHorizontal: space.lg, paddingTop: space.md },
});
