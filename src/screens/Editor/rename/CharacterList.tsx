import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import {
  Divider,
  Row,
  SearchField,
  StateMessage,
  Text,
} from '../../../components/ui';
import type { CompletionIndex } from '../../../fountain';
import { includesQuery } from '../../../text/comparison';
import { space } from '../../../theme';

interface Props {
  index: CompletionIndex;
  onSelect(name: string): void;
}

const MIN_SEARCHABLE_COUNT = 8;

export function CharacterList({ index, onSelect }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const [query, setQuery] = useState('');
  const characters = useMemo(() => index.getCharacters(), [index]);

  if (characters.length === 0) {
    return (
      <ScrollView>
        <StateMessage
          icon={Users}
          title={t('rename.emptyTitle')}
          message={t('rename.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      {characters.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('rename.filter')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={characters.filter(({ text }) => includesQuery(text, query))}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="mutedText" align="center" style={styles.noMatch}>
            {t('rename.noMatch')}
          </Text>
        }
        renderItem={({ item: { text, count } }) => (
          <Row
            label={text}
            description={t('speechCount', { count })}
            onPress={() => onSelect(text)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
  noMatch: { padding: space.xxl },
});
