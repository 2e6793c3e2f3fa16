import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, Sheet, Touchable } from '../../components/ui';
import type { Page, ScriptLayout } from '../../pagination/types';
import { space } from '../../theme';
import { PageImage } from './PageImage';
import { PAGE_GAP, usePreviewSize } from './usePreviewSize';

interface Props {
  layout: ScriptLayout;
}

/** Every page as a thumbnail. A tap opens the page in a sheet. */
export function PageStrip({ layout }: Props): ReactElement {
  const { t } = useTranslation('transfer');
  const { contentWidth, pageWidth } = usePreviewSize();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { pages } = layout;
  const openIndex = Math.min(selectedIndex, pages.length - 1);
  const itemWidth = pageWidth + PAGE_GAP;

  function getPageName({ number }: Page): string {
    return number === null
      ? t('export.titlePage')
      : t('export.previewPage', { number });
  }

  function openPage(index: number): void {
    setSelectedIndex(index);
    setIsSheetVisible(true);
  }

  return (
    <>
      <FlatList
        horizontal
        aria-label={t('export.preview')}
        data={pages}
        keyExtractor={(_page, index) => String(index)}
        getItemLayout={(_pages, index) => ({
          index,
          length: itemWidth,
          offset: index * itemWidth,
        })}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        snapToInterval={itemWidth}
        style={styles.list}
        contentContainerStyle={styles.pages}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('export.enlargePage', { page: getPageName(item) })}
            onPress={() => openPage(index)}
            style={styles.page}
          >
            <PageImage page={item} layout={layout} width={pageWidth} />
          </Touchable>
        )}
      />
      <Sheet
        title={getPageName(pages[openIndex])}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('export.previousPage')}
              isDisabled={openIndex === 0}
              onPress={() => setSelectedIndex(openIndex - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('export.nextPage')}
              isDisabled={openIndex === pages.length - 1}
              onPress={() => setSelectedIndex(openIndex + 1)}
            />
          </>
        }
      >
        <View style={styles.enlargedPage}>
          <PageImage
            page={pages[openIndex]}
            layout={layout}
            width={contentWidth}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
  pages: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg - PAGE_GAP / 2,
  },
  page: { marginHorizontal: PAGE_GAP / 2 },
  enlargedPage: { alignItems: 'center', paddingVertical: space.sm },
});
