import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { type Anchor, type BeatContent, NO_ANCHOR } from '../../../beats/beat';
import { getHeadingKind, type Heading } from '../../../beats/HeadingIndex';
import {
  Button,
  ChoiceRow,
  Notice,
  SearchField,
  Sheet,
  StateMessage,
} from '../../../components/ui';
import { getSceneLabel } from '../../../fountain';
import { includesQuery } from '../../../text/comparison';
import { space } from '../../../theme';
import { useBoardSession } from '../BoardSession';
import type { SheetProps } from './types';

interface Props extends SheetProps {
  /** Its kind decides between scenes and sections. */
  content: BeatContent;
  onSelect(anchor: Anchor): void;
}

export function HeadingPicker({
  content,
  isVisible,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('beats');
  const { headings, pageMap } = useBoardSession();
  const [query, setQuery] = useState('');
  const headingKind = getHeadingKind(content.kind);
  const choices = headings.listHeadings(content.kind);
  const linkedHeading = headings.findHeading(content);
  const { sceneAnchor } = content;

  function selectAnchor(anchor: Anchor): void {
    onSelect(anchor);
    onClose();
  }

  /** The number and the page tell identical headings apart. */
  function describeHeading({ item }: Heading): string {
    const label =
      item.kind === 'scene'
        ? t('card.numberedScene', { number: getSceneLabel(item) })
        : t('picker.section');
    const number = pageMap?.getPageNumber(item.from);
    return number ? `${label} · ${t('card.page', { number })}` : label;
  }

  return (
    <Sheet
      title={t(`picker.title.${headingKind}`)}
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      onHidden={() => setQuery('')}
      footer={
        sceneAnchor !== null && (
          <Button
            label={t('picker.unlink')}
            icon={Unlink}
            variant="secondary"
            onPress={() => selectAnchor(NO_ANCHOR)}
          />
        )
      }
    >
      <View style={styles.header}>
        {sceneAnchor !== null && !linkedHeading && (
          <Notice
            tone="warning"
            message={t('picker.broken', { heading: sceneAnchor })}
          />
        )}
        {choices.length > 0 && (
          <SearchField
            label={t('picker.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      <FlatList
        data={
          query === ''
            ? choices
            : choices.filter(({ item }) => includesQuery(item.title, query))
        }
        keyExtractor={({ item }) => String(item.from)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item: heading }) => (
          <ChoiceRow
            label={heading.item.title}
            description={describeHeading(heading)}
            isSelected={heading === linkedHeading}
            onPress={() => selectAnchor(heading.anchor)}
          />
        )}
        ListEmptyComponent={
          choices.length === 0 ? (
            <StateMessage
              icon={Clapperboard}
              title={t(`picker.empty.${headingKind}`)}
              message={t('picker.emptyMessage')}
            />
          ) : (
            <StateMessage
              icon={SearchX}
              title={t('picker.noMatches')}
              message={t('picker.noMatchesMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  list: { height: 380, flexShrink: 1 },
});
