import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Row,
  Screen,
  SearchField,
  Sheet,
  Spinner,
  StateMessage,
  Text,
} from '../../components/ui';
import { useListContentStyle } from '../../components/ui/useListContentStyle';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { usePlatform } from '../../platform';
import { includesQuery } from '../../text/comparison';
import { space } from '../../theme';
import { readLicences, type Licence } from './licences';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { files } = usePlatform();
  const contentStyle = useListContentStyle();
  const [state, reload] = useAsyncValue(
    useCallback(() => readLicences(files), [files]),
  );
  const [query, setQuery] = useState('');
  const [selectedLicence, setSelectedLicence] = useState<Licence>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openLicence(licence: Licence): void {
    setSelectedLicence(licence);
    setIsSheetVisible(true);
  }

  return (
    <Screen title={t('licences.title')} isScrollable={false}>
      {state.status === 'loading' && <Spinner />}
      {state.status === 'failed' && (
        <StateMessage
          icon={CircleAlert}
          tone="danger"
          title={t('licences.failed')}
        >
          <Button label={t('common:tryAgain')} onPress={reload} />
        </StateMessage>
      )}
      {state.status === 'ready' && (
        <FlatList
          data={state.value.filter(({ name }) => includesQuery(name, query))}
          keyExtractor={licence => licence.name}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <Card style={styles.card}>
              <Row
                label={item.name}
                description={item.licence}
                onPress={() => openLicence(item)}
              />
            </Card>
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <SearchField
                label={t('licences.search')}
                value={query}
                onChangeText={setQuery}
              />
              <Text variant="footnote" color="mutedText">
                {t('licences.intro')}
              </Text>
            </View>
          }
          ListEmptyComponent={
            <StateMessage
              icon={SearchX}
              title={t('licences.noResults')}
              message={t('licences.noResultsMessage')}
            />
          }
          contentContainerStyle={contentStyle}
        />
      )}
      <Sheet
        title={selectedLicence?.name ?? ''}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text selectable variant="footnote">
          {selectedLicence?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.xs },
  card: { padding: 0 },
});
