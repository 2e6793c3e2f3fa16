import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { truncateToLength } from '../text/graphemes';
import { InvalidTitleError, ScriptTooLongError } from './errors';

/** In UTF-16 code units. */
export const MAX_SCRIPT_LENGTH = 3_000_000;
/** In code points, as the server counts. */
export const MAX_TITLE_LENGTH = 120;
export const DELETED_RETENTION_DAYS = 30;

const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}\u2028\u2029]+/gu;

/** Returns `title` as one line without control characters. */
export function cleanTitle(title: string): string {
  return title.replace(CONTROL_CHARACTERS, ' ').trim();
}

/** The message of each issue is a key of the `library` strings. */
export const titleSchema = z
  .string()
  .transform(cleanTitle)
  .refine(title => title !== '', 'titleEmpty')
  .refine(title => [...title].length <= MAX_TITLE_LENGTH, 'titleTooLong');

export function parseTitle(title: string): string {
  const result = titleSchema.safeParse(title);
  if (!result.success) {
    throw new InvalidTitleError(MAX_TITLE_LENGTH);
  }
  return result.data;
}

/**
 * Returns `format(title)`, with `title` shortened by whole graphemes until the
 * result is within `maxLength` code points.
 */
export function fitTitle(
  title: string,
  format: (shortenedTitle: string) => string = value => value,
  maxLength = MAX_TITLE_LENGTH,
): string {
  const shortenedTitle = truncateToLength(
    cleanTitle(title),
    maxLength - [...format('')].length,
  );
  return format(shortenedTitle.trimEnd());
}

export function assertScriptLength(length: number): void {
  if (length > MAX_SCRIPT_LENGTH) {
    throw new ScriptTooLongError(length, MAX_SCRIPT_LENGTH);
  }
}

export function getPurgeTime(deletedAt: number): number {
  return deletedAt + DELETED_RETENTION_DAYS * millisecondsInDay;
}
