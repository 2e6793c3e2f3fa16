/** PDF syntax. A "byte string" holds one byte in each character. */

const ESCAPED_BYTE = /[\\()\r]/;

/** Returns a 16-bit value as two bytes, big-endian. */
export function encodeUint16(value: number): string {
  return String.fromCharCode(Math.floor(value / 256), value % 256);
}

/** Reports whether a literal string must escape any byte of `bytes`. */
export function needsEscape(bytes: string): boolean {
  return ESCAPED_BYTE.test(bytes);
}

export function formatHexUint16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

export function formatHexUtf16(text: string): string {
  return text
    .split('')
    .map(unit => formatHexUint16(unit.charCodeAt(0)))
    .join('');
}

export function roundNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatNumber(value: number): string {
  return String(roundNumber(value));
}

/** pdfkit writes a `String` object as text, and a primitive as a name. */
export function createPdfText(text: string): object {
  return Object(text);
}
