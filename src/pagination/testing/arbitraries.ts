import fc from 'fast-check';

const word = fc.constantFrom(
  ...['rain', 'the', 'stops.', 'Why?', 'well-lit', '*slow*', 'a'.repeat(40)],
  ...['மீரா', 'வந்தாள்.', 'क्षमा।', 'חדר', '信。'],
);

function createText(maxWordCount: number): fc.Arbitrary<string> {
  return fc
    .array(word, { minLength: 1, maxLength: maxWordCount, size: 'max' })
    .map(words => words.join(' '));
}

const speech = fc
  .tuple(
    fc.constantFrom('ANU', 'ANU', 'RAVI', 'RAVI ^', '@மீரா', 'ANU (V.O.)'),
    fc.array(fc.tuple(fc.constantFrom('', '(softly)\n'), createText(30)), {
      minLength: 1,
      maxLength: 3,
    }),
  )
  .map(([cue, parts]) => [cue, ...parts.map(part => part.join(''))].join('\n'));

const element = fc.oneof(
  { weight: 20, arbitrary: speech },
  { weight: 15, arbitrary: createText(50) },
  { weight: 1, arbitrary: createText(700) },
  { weight: 5, arbitrary: createText(5).map(text => `INT. MILL\n\n${text}`) },
  { weight: 3, arbitrary: fc.constant('Dust.\n\nCUT TO:') },
  { weight: 1, arbitrary: fc.constantFrom('===', '# Act', '/* x\n\ny */') },
);

/** Scripts of up to about ten pages, with every kind of block. */
export const scriptArbitrary = fc
  .array(element, { minLength: 1, maxLength: 80, size: 'max' })
  .map(elements => elements.join('\n\n'));
