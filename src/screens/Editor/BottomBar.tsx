import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { useEditorState } from '../../editor/EditorContext';
import type { PageMap } from '../../pages/PageMap';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, space } from '../../theme';
import { AiButton } from './ai/AiButton';

interface Props {
  pageMap: PageMap | null;
  onOpenNavigator(): void;
  onFind(): void;
}

/** The bar under the script while the keyboard is hidden. */
export function BottomBar({
  pageMap,
  onOpenNavigator,
  onFind,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const pageNumber = useEditorState(
    state => pageMap?.getPageNumber(state.scrollOffset) ?? 1,
  );

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={List}
          label={t('bottomBar.scenes')}
          onPress={onOpenNavigator}
        />
        <IconButton
          icon={Search}
          label={t('bottomBar.find')}
          onPress={onFind}
        />
      </View>
      {pageMap !== null && pageMap.pageCount > 0 && (
        <Text
          variant="footnote"
          color="mutedText"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.page}
        >
          {t('bottomBar.page', { pageNumber, pageCount: pageMap.pageCount })}
        </Text>
      )}
      <View style={[styles.side, styles.end]}>
        <AiButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm + 2,
  },
  page: { flexShrink: 1 },
  end: { justifyContent: 'flex-end' },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 2 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
  },
});
