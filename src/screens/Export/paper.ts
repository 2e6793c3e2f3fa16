/** Previews show the exported file, so they do not follow the theme. */
export const PAPER_COLOR = '#FFFFFF';
export const INK_COLOR = '#000000';
export const PAPER_SHADOW = '0 1px 6px rgba(0, 0, 0, 0.18)';
