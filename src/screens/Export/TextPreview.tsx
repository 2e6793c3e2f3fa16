import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { GUTTER_WIDTH, PAGE_WIDTH } from '../../formats/txt/layout';
import type { ScriptSource } from '../../formats/types';
import { writeText, type TextOptions } from '../../formats/writeText';
import { truncateGraphemes } from '../../text/graphemes';
import { cornerRadius, scriptFonts, space } from '../../theme';
import { INK_COLOR, PAPER_COLOR, PAPER_SHADOW } from './paper';
import { PreviewPlaceholder } from './PreviewPlaceholder';
import { useLatestResult } from './useLatestResult';
import { usePreviewSize } from './usePreviewSize';

const PREVIEW_LENGTH = 4000;
const FOUNTAIN_FONT_SIZE = 12;
const COURIER_ADVANCE_PER_POINT = 0.6;
// The spare column absorbs the rounding of glyph advances.
const TXT_COLUMN_COUNT = PAGE_WIDTH + 2 * GUTTER_WIDTH + 1;

interface Props extends TextOptions {
  source: ScriptSource;
}

function getExcerpt(fileText: string): string {
  const excerpt = truncateGraphemes(fileText, PREVIEW_LENGTH);
  const ending = excerpt === fileText ? '' : '…';
  return excerpt.replace(/\f/g, '') + ending;
}

/** Shows the start of the exported text. */
export function TextPreview({
  source: { title, text },
  format,
  includeTitlePage,
  includeSceneNumbers,
}: Props): ReactElement {
  const { t } = useTranslation('transfer');
  const { contentWidth } = usePreviewSize();
  const { value, hasFailed, retry } = useLatestResult(
    useCallback(
      async (signal: AbortSignal) => {
        const options = { format, includeTitlePage, includeSceneNumbers };
        const fileText = await writeText({ title, text }, options, { signal });
        return getExcerpt(fileText);
      },
      [title, text, format, includeTitlePage, includeSceneNumbers],
    ),
  );
  const columnWidth = (contentWidth - 2 * space.md) / TXT_COLUMN_COUNT;
  const fontSize =
    format === 'txt'
      ? columnWidth / COURIER_ADVANCE_PER_POINT
      : FOUNTAIN_FONT_SIZE;

  if (value === null) {
    return <PreviewPlaceholder hasFailed={hasFailed} onRetry={retry} />;
  }
  return (
    <View style={styles.paper}>
      <ScrollView
        nestedScrollEnabled
        aria-label={t('export.preview')}
        contentContainerStyle={styles.content}
      >
        <Text
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {value}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    marginVertical: space.sm,
    borderRadius: cornerRadius.sm,
    backgroundColor: PAPER_COLOR,
    boxShadow: PAPER_SHADOW,
  },
  content: { padding: space.md },
  text: { color: INK_COLOR, fontFamily: scriptFonts.regular },
});
