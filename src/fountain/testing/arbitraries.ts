import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

/** Pieces of text that can change how a line, or its neighbour, parses. */
const INLINE_FRAGMENTS = [
  ...['INT. MILL', 'NILA', 'CUT TO:', 'Title:', 'rain', 'மீனா', 'דנה', '12'],
  ...['[[', ']]', '/*', '*/', '===', '**', '#1#', '  '],
  ...' \t*_\\/[]()!@~#=><.^',
];

function createText(
  fragments: string[],
  maxLength: number,
): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...fragments), { maxLength, size: 'max' })
    .map(parts => parts.join(''));
}

export const lineText = createText(INLINE_FRAGMENTS, 6);

const SCRIPT_FRAGMENTS = [
  ...INLINE_FRAGMENTS,
  ...Array<string>(12).fill('\n'),
  ...['\n\n', '\n\nNILA\n', '\n\nCUT TO:\n', '\n/*', '*/\n', '\n[[', ']]\n'],
];

export const scriptText = createText(SCRIPT_FRAGMENTS, 50);
export const insertedText = createText(SCRIPT_FRAGMENTS, 3);
