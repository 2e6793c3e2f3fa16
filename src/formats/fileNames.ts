import { utf8fromString } from '@exodus/bytes/utf8.js';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { getComparisonKey } from '../text/comparison';

const DEFAULT_STEM = 'Screenplay';
// File systems allow 255 bytes. The rest is for a counter and an extension.
const MAX_STEM_BYTES = 200;

// What any file system reserves, and `%` and `#`, which receiving apps misread
// in a file URL. Zero-width joiners stay, because they change how words look.
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#\s\p{Cc}\p{Cs}]+/gu;
// These can make a name display with a different extension.
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const EDGE_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateBytes(text: string, maxBytes: number): string {
  let byteCount = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    byteCount += utf8fromString(segment).length;
    if (byteCount > maxBytes) {
      return text.slice(0, index);
    }
  }
  return text;
}

function createStem(title: string): string {
  const cleanTitle = title
    .replace(BIDI_CONTROLS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .normalize('NFC');
  const stem = truncateBytes(cleanTitle, MAX_STEM_BYTES)
    .replace(EDGE_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return stem || DEFAULT_STEM;
}

/** Returns a name that is valid on Android, iOS, macOS, Linux and Windows. */
export function createFileName(title: string, extension: string): string {
  return `${createStem(title)}.${extension}`;
}

/** Returns a name for each title, distinct on case-insensitive file systems. */
export function createUniqueFileNames(
  titles: readonly string[],
  extension: string,
): string[] {
  const usedKeys = new Set<string>();
  return titles.map(title => {
    const stem = createStem(title);
    let uniqueStem = stem;
    for (let count = 2; usedKeys.has(getComparisonKey(uniqueStem)); count++) {
      uniqueStem = `${stem} (${count})`;
    }
    usedKeys.add(getComparisonKey(uniqueStem));
    return `${uniqueStem}.${extension}`;
  });
}

/** `extension` is in lower case and has no dot; it is empty when absent. */
export function parseFileName(name: string): {
  stem: string;
  extension: string;
} {
  const dotIndex = name.lastIndexOf('.');
  if (dotIndex === -1) {
    return { stem: name, extension: '' };
  }
  return {
    stem: name.slice(0, dotIndex),
    extension: name.slice(dotIndex + 1).toLowerCase(),
  };
}
