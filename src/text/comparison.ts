const JOINERS = /[\u200c\u200d]/g;

/**
 * Returns a key that is equal for strings that differ only in letter case,
 * Unicode normalization form or zero-width joiners.
 */
export function getComparisonKey(text: string): string {
  return text.replace(JOINERS, '').normalize('NFC').toLowerCase();
}

export function includesQuery(text: string, query: string): boolean {
  return getComparisonKey(text).includes(getComparisonKey(query.trim()));
}
