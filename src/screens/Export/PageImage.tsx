import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { CHARACTER_WIDTH, FONT_SIZE } from '../../pagination/geometry';
import type {
  Page,
  PageLine,
  ScriptLayout,
  TextRun,
} from '../../pagination/types';
import { scriptFonts } from '../../theme';
import { INK_COLOR, PAPER_COLOR, PAPER_SHADOW } from './paper';

const COURIER_ADVANCE = 0.6 * FONT_SIZE;
// The phone's fallback fonts can be wider than the PDF's; a line must not wrap.
const SPARE_LINE_WIDTH = 300;
const COURIER_TEXT = /^[ -\u024f\u2010-\u2027]*$/;

interface Props {
  page: Page;
  layout: ScriptLayout;
  width: number;
}

function getRunStyle({ text, bold, italic, underline }: TextRun): TextStyle {
  const uprightFont = bold ? scriptFonts.bold : scriptFonts.regular;
  const italicFont = bold ? scriptFonts.boldItalic : scriptFonts.italic;
  return {
    fontFamily: italic ? italicFont : uprightFont,
    textDecorationLine: underline ? 'underline' : 'none',
    // Letter spacing would break the joins of Arabic and Indic letters.
    letterSpacing: COURIER_TEXT.test(text)
      ? CHARACTER_WIDTH - COURIER_ADVANCE
      : 0,
  };
}

function getLineStyle({ x, y, width, height, direction }: PageLine): TextStyle {
  const isRightToLeft = direction === 'rtl';
  return {
    top: y,
    left: isRightToLeft ? x - SPARE_LINE_WIDTH : x,
    width: width + SPARE_LINE_WIDTH,
    lineHeight: height,
    textAlign: isRightToLeft ? 'right' : 'left',
    writingDirection: direction,
  };
}

/** Draws a laid-out page at full size and scales it to `width`. */
export const PageImage = memo(function PageImageContent({
  page,
  layout: { pageWidth, pageHeight },
  width,
}: Props): ReactElement {
  const scale = width / pageWidth;
  return (
    <View style={[styles.paper, { width, height: pageHeight * scale }]}>
      <View
        style={[
          styles.content,
          { width: pageWidth, height: pageHeight, transform: [{ scale }] },
        ]}
      >
        {page.lines.map((line, lineIndex) => (
          <Text
            key={lineIndex}
            allowFontScaling={false}
            style={[styles.line, getLineStyle(line)]}
          >
            {line.runs.map((run, runIndex) => (
              <Text key={runIndex} style={getRunStyle(run)}>
                {run.text}
              </Text>
            ))}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: PAPER_COLOR,
    boxShadow: PAPER_SHADOW,
  },
  content: { position: 'absolute', transformOrigin: 'top left' },
  line: {
    position: 'absolute',
    color: INK_COLOR,
    fontFamily: scriptFonts.regular,
    fontSize: FONT_SIZE,
    includeFontPadding: false,
  },
});
