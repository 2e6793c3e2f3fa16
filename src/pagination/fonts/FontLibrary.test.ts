import { readProjectAsset } from '../../../scripts/readProjectAsset';
import { testFonts } from '../testing/layOut';
import { isCourierText } from './fontFamilies';
import { FontLibrary } from './FontLibrary';

async function shapeWord(word) {
  await testFonts.loadFontsForText(word);
  return testFonts.shapeWord(word);
}

async function shapeGlyphs(word) {
  return (await shapeWord(word)).flatMap(segment => segment.glyphs);
}

it.each(['Regular', 'Bold', 'Italic', 'BoldItalic'])(
  'has every Courier character in Courier Prime %s',
  async style => {
    const face = await testFonts.loadFace(`CourierPrime-${style}`);
    const missingCodePoints = Array.from(
      { length: 0x10000 },
      (_, i) => i,
    ).filter(
      codePoint =>
        isCourierText(String.fromCharCode(codePoint)) &&
        !face.hasGlyphForCodePoint(codePoint),
    );

    expect(missingCodePoints).toEqual([]);
  },
);

it('forms a Devanagari conjunct', async () => {
  const glyphs = await shapeGlyphs('क्षमा');

  expect(glyphs.map(glyph => glyph.text)).toEqual(['क्ष', 'म', 'ा']);
});

it('puts a Devanagari vowel sign before its consonant', async () => {
  const glyphs = await shapeGlyphs('किरण');

  expect(glyphs.map(glyph => glyph.text)).toEqual(['ि', 'क', 'र', 'ण']);
});

it('gives only a word-initial Bengali vowel sign its initial form', async () => {
  const [initialSign, , medialSign] = await shapeGlyphs('দেশে');

  expect(medialSign.text).toBe(initialSign.text);
  expect(medialSign.id).not.toBe(initialSign.id);
});

it('joins Arabic letters', async () => {
  const glyphs = await shapeGlyphs('ببب');

  expect(new Set(glyphs.map(glyph => glyph.id)).size).toBe(3);
});

it('sets a Vietnamese word in one typeface', async () => {
  const segments = await shapeWord('Nguyễn');

  expect(segments.map(segment => segment.family.name)).toEqual(['Cousine']);
});

it('measures a decomposed accent as one character', async () => {
  const [segment] = await shapeWord('cafe\u0301');

  expect(segment.width).toBe(28);
});

it('reads a font again after a failure', async () => {
  const readAsset = jest
    .fn(readProjectAsset)
    .mockRejectedValueOnce(new Error('Read failed'));
  const fonts = new FontLibrary(readAsset);

  await expect(fonts.loadFontsForText('மீரா')).rejects.toThrow('Read failed');
  await expect(fonts.loadFontsForText('மீரா')).resolves.toEqual([]);
});
