import { str as computeCrc32 } from 'crc-32';
import type { ZodType } from 'zod';
import { DamagedDataError } from './errors';

export const SCHEMA_VERSION = 1;

const CHECKSUM_LENGTH = 8;

function computeChecksum(json: string): string {
  // eslint-disable-next-line no-bitwise -- converts the CRC to unsigned
  return (computeCrc32(json) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** Returns the JSON of `value`, preceded by its CRC-32 in hexadecimal. */
export function encodeValue(value: unknown): string {
  const json = JSON.stringify(value);
  return computeChecksum(json) + json;
}

/** `location` names the key or path in a `DamagedDataError`. */
export function decodeValue<Value>(
  encoded: string,
  schema: ZodType<Value>,
  location: string,
): Value {
  const json = encoded.slice(CHECKSUM_LENGTH);
  if (json === '' || !encoded.startsWith(computeChecksum(json))) {
    throw new DamagedDataError(`Checksum mismatch in ${location}`);
  }
  const result = schema.safeParse(JSON.parse(json));
  if (!result.success) {
    throw new DamagedDataError(
      `Invalid value in ${location}: ${result.error.message}`,
    );
  }
  return result.data;
}

function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

/**
 * Splits `text` into parts of about equal length, at most `maxLength + 1` code
 * units each, and never inside a surrogate pair.
 */
export function splitText(text: string, maxLength: number): string[] {
  const partCount = Math.ceil(text.length / maxLength);
  const parts: string[] = [];
  let start = 0;
  for (let number = 1; number <= partCount; number += 1) {
    const boundary = Math.round((text.length * number) / partCount);
    const end = boundary + (isLowSurrogate(text.charCodeAt(boundary)) ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
