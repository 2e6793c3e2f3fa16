import type { ScriptMetadata } from '../../storage/types';
import { includesQuery } from '../../text/comparison';

export const SORT_ORDERS = ['edited', 'created', 'name'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

// Follows the device's language, and puts "Episode 2" before "Episode 10".
const collator = new Intl.Collator(undefined, { numeric: true });

const comparators: Record<
  SortOrder,
  (left: ScriptMetadata, right: ScriptMetadata) => number
> = {
  edited: (left, right) => right.updatedAt - left.updatedAt,
  created: (left, right) => right.createdAt - left.createdAt,
  name: (left, right) => collator.compare(left.title, right.title),
};

export function sortScripts(
  scripts: readonly ScriptMetadata[],
  order: SortOrder,
): ScriptMetadata[] {
  return [...scripts].sort(
    (left, right) =>
      comparators[order](left, right) || (left.id < right.id ? -1 : 1),
  );
}

export function searchScripts(
  scripts: readonly ScriptMetadata[],
  query: string,
): ScriptMetadata[] {
  return scripts.filter(script => includesQuery(script.title, query));
}

/** Returns the first of `formatTitle(1)`, `formatTitle(2)`… that is unused. */
export function findUnusedTitle(
  scripts: readonly ScriptMetadata[],
  formatTitle: (number: number) => string,
): string {
  const usedTitles = new Set(
    scripts
      .filter(script => script.deletedAt === null)
      .map(({ title }) => title),
  );
  let number = 1;
  while (usedTitles.has(formatTitle(number))) {
    number += 1;
  }
  return formatTitle(number);
}
