/** PDF syntax. A "byte string" holds one byte in each character. */

/** Returns a 16-bit value as two bytes of a literal string, big-endian. */
export function encodeUint16(value: number): string {
  return String.fromCharCode(Math.floor(value / 256), value % 256)
    .replace(/[\\()]/g, '\\$&')
    .replace(/\r/g, '\\r');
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

export function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

/** pdfkit writes a `String` object as text, and a primitive as a name. */
export function createPdfText(text: string): object {
  return Object(text);
}
