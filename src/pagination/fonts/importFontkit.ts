/** Evaluates fontkit on first use, so that app launch does not pay for it. */
export async function importFontkit(): Promise<typeof import('fontkit')> {
  // fontkit constructs a TextDecoder when it is evaluated, and Hermes has none.
  if (!('TextDecoder' in globalThis)) {
    const { TextDecoder } = await import('@exodus/bytes/encoding-lite.js');
    Object.assign(globalThis, { TextDecoder });
  }
  return import('fontkit');
}
