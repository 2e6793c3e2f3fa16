import type { LineSpan, TextRange, TextStyle } from './types';

export const PLAIN_STYLE: TextStyle = {
  bold: false,
  italic: false,
  underline: false,
};

export const STYLE_MARKERS: Record<keyof TextStyle, string> = {
  bold: '**',
  italic: '*',
  underline: '_',
};

const STYLES_BY_DELIMITER: Record<string, (keyof TextStyle)[] | undefined> = {
  _: ['underline'],
  '*': ['italic'],
  '**': ['bold'],
  '***': ['bold', 'italic'],
};

/** An emphasis marker, or without `style` the backslash of an escape. */
interface Marker extends TextRange {
  readonly style?: keyof TextStyle;
}

function isWordCharacter(character: string | undefined): boolean {
  return character !== undefined && character.trim() !== '';
}

/** Returns the escapes and the paired emphasis markers in `ranges`, in order. */
function findMarkers(text: string, ranges: readonly TextRange[]): Marker[] {
  const markers: Marker[] = [];
  const openMarkers = new Map<keyof TextStyle, Marker>();
  for (const range of ranges) {
    const part = text.slice(range.from, range.to);
    const pattern = /\\[\\*_[\]/~(#^<=]|\*+|_+/g;
    let match;
    while ((match = pattern.exec(part))) {
      let from = range.from + match.index;
      if (match[0].startsWith('\\')) {
        markers.push({ from, to: from + 1 });
        continue;
      }
      const canClose = isWordCharacter(text[from - 1]);
      const canOpen = isWordCharacter(text[from + match[0].length]);
      for (const style of STYLES_BY_DELIMITER[match[0]] ?? []) {
        const marker = { from, to: from + STYLE_MARKERS[style].length, style };
        const openMarker = openMarkers.get(style);
        if (openMarker && canClose) {
          markers.push(openMarker, marker);
          openMarkers.delete(style);
        } else if (canOpen) {
          openMarkers.set(style, marker);
        }
        from = marker.to;
      }
    }
  }
  return markers.sort((a, b) => a.from - b.from);
}

/** Splits `ranges` of one line's `text` into styled text and markers. */
export function parseEmphasis(
  text: string,
  ranges: readonly TextRange[],
): LineSpan[] {
  const markers = findMarkers(text, ranges);
  const spans: LineSpan[] = [];
  const style = { ...PLAIN_STYLE };
  let markerIndex = 0;

  function addText(from: number, to: number): void {
    if (from < to) {
      spans.push({ kind: 'text', from, to, ...style });
    }
  }

  for (const range of ranges) {
    let offset = range.from;
    while (markers[markerIndex]?.from < range.to) {
      const { from, to, style: toggledStyle } = markers[markerIndex++];
      addText(offset, from);
      spans.push({ kind: 'marker', from, to, ...PLAIN_STYLE });
      if (toggledStyle) {
        style[toggledStyle] = !style[toggledStyle];
      }
      offset = to;
    }
    addText(offset, range.to);
  }
  return spans;
}
