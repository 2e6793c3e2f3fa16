import { layOut, layOutTexts } from './testing/layOut';

async function wrapAction(text) {
  return (await layOutTexts(`!${text}`)).flat();
}

it('fits 61 characters on a line of action', async () => {
  const line = `${'a'.repeat(59)} b`;

  expect(await wrapAction(`${line} c`)).toEqual([line, 'c']);
});

it('lets a final hyphen exceed the width by one', async () => {
  const line = `${'a'.repeat(58)} bb-`;

  expect(await wrapAction(`${line}c`)).toEqual([line, 'c']);
});

it('breaks a word that is longer than a line', async () => {
  expect(await wrapAction('a'.repeat(62))).toEqual(['a'.repeat(61), 'a']);
});

it('keeps the indentation of action', async () => {
  expect(await layOutTexts('    Dust.')).toEqual([['    Dust.']]);
});

it('wraps Tamil by its measured width, on taller lines', async () => {
  const { lines } = (await layOut('கொடுத்துவிட்டேன் '.repeat(12))).pages[0];

  expect(lines).toHaveLength(4);
  for (const line of lines) {
    expect(line.width).toBeLessThanOrEqual(427);
    expect(line.height).toBe(16);
  }
});

it('starts no Chinese line with a full stop', async () => {
  expect(await wrapAction(`${'信'.repeat(35)}。`)).toEqual([
    '信'.repeat(34),
    '信。',
  ]);
});

it('keeps a leading Thai vowel with its consonant', async () => {
  const lines = await wrapAction('ไปเมือง'.repeat(60));

  expect(lines.length).toBeGreaterThan(2);
  expect(lines.filter(line => /[เไ]$/.test(line))).toEqual([]);
});

it.each(['--', '-5'])('keeps %s together at the end of a line', async word => {
  const line = 'a'.repeat(60);

  expect(await wrapAction(`${line} ${word} c`)).toEqual([line, `${word} c`]);
});

it('keeps the height of an English line with a rupee sign', async () => {
  const [line] = (await layOut('It costs ₹500.')).pages[0].lines;

  expect(line.height).toBe(12);
});

it('keeps each style of a line that wraps many times', async () => {
  const { lines } = (await layOut('*one* two '.repeat(60))).pages[0];
  const italicTexts = lines
    .flatMap(line => line.runs)
    .filter(run => run.italic)
    .map(run => run.text);

  expect(italicTexts).toEqual(Array(60).fill('one'));
});

it.each(['quoi ?', 'oui »', '« oui', 'soft\u00adhyphen'])(
  'does not break inside %s',
  async phrase => {
    const line = 'a'.repeat(56);

    expect(await wrapAction(`${line} ${phrase}`)).toEqual([line, phrase]);
  },
);
