export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const cornerRadius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

export const textStyles = {
  caption: { fontSize: 11, lineHeight: 15 },
  footnote: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  largeTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
} as const;

/** Each name is both the PostScript name (iOS) and the file name (Android). */
export const scriptFonts = {
  regular: 'CourierPrime-Regular',
  bold: 'CourierPrime-Bold',
  italic: 'CourierPrime-Italic',
  boldItalic: 'CourierPrime-BoldItalic',
};

export const MIN_TOUCH_SIZE = 44;

/** Text in a bar that does not scroll stops at this font scale, to leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Above this font scale, layouts give their text more width. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

/** Lists and forms stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.22)';
