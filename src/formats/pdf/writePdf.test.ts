import { TaskCancelledError } from '../../pagination/task';
import { layOut, testFonts } from '../../pagination/testing/layOut';
import { createPdf } from './testing/createPdf';
import { extractText, extractWords, runPoppler } from './testing/poppler';
import { writePdf } from './writePdf';

async function locateWords(source) {
  const words = extractWords(await createPdf(source));
  return Object.fromEntries(words.map(word => [word.text, word]));
}

function listFonts(pdf) {
  return runPoppler('pdffonts', pdf, ['-']).trim().split('\n').slice(2);
}

describe('layout', () => {
  it('indents each element as Final Draft does', async () => {
    const words = await locateWords(
      'INT. MILL - DAY\n\nDust.\n\nNILA\n(softly)\nGo.\n\nCUT TO:',
    );

    expect(words['INT.'].left).toBeCloseTo(108);
    expect(words['Dust.'].left).toBeCloseTo(108);
    expect(words.NILA.left).toBeCloseTo(252);
    expect(words['(softly)'].left).toBeCloseTo(209);
    expect(words['Go.'].left).toBeCloseTo(180);
    expect(words['TO:'].right).toBeCloseTo(511.2, 1);
  });

  it.each([
    ['letter', '612 x 792'],
    ['a4', '595.28 x 841.89'],
  ])('uses the paper size %s', async (paperSize, expectedSize) => {
    const pdf = await createPdf('Dust.', { paperSize });

    expect(runPoppler('pdfinfo', pdf, ['-'])).toContain(expectedSize);
  });

  it('leaves no gap for a boneyard', async () => {
    const words = await locateWords('One.\n\n/*\nTwo.\n\nThree.\n*/\n\nFour.');

    expect(Object.keys(words)).toEqual(['One.', 'Four.']);
    expect(words['Four.'].top - words['One.'].top).toBeCloseTo(24);
  });

  it('starts action below the taller column of dual dialogue', async () => {
    const words = await locateWords(
      'ANU\nNo.\n\nRAVI ^\n(loud)\nYes.\nNow.\n\nA door shuts.',
    );

    expect(words.RAVI.top).toBeCloseTo(words.ANU.top);
    expect(words.door.top - words['Now.'].top).toBeCloseTo(24);
  });

  it('prints no forcing mark', async () => {
    const text = extractText(await createPdf('@மீனா\nவா.\n\nZOË\nHi.'), '-raw');

    expect(text.split(/\s+/)).toEqual(['மீனா', 'வா.', 'ZOË', 'Hi.', '']);
  });
});

describe('writing systems', () => {
  it.each([
    ['Tamil', 'நான் கொடுக்க மாட்டேன்'],
    ['Telugu', 'నేను రైలు స్టేషన్లో ఉన్నాను'],
    ['Kannada', 'ನಾನು ಕರ್ನಾಟಕಕ್ಕೆ ಹೋಗುತ್ತೇನೆ'],
    ['Malayalam', 'ഞാൻ സ്കൂളിൽ പോകുന്നു'],
    ['Devanagari', 'किरण क्षमा कीजिए।'],
    ['Bengali', 'কেউ দেশে ফেরেনি।'],
    ['Gujarati', 'હું સ્ટેશન પહોંચી'],
    ['Gurmukhi', 'ਮੈਂ ਪਿੰਡ ਗਿਆ'],
    ['Odia', 'ମୁଁ ଷ୍ଟେସନରେ ଅଛି'],
    ['Sinhala', 'මම ගෙදර යනවා'],
    ['Thai', 'ฉันจะไปที่สถานี'],
    ['Arabic', 'السلام عليكم يا صديقي'],
    ['Urdu', 'میں گھر جا رہی ہوں'],
    ['Hebrew', 'ראית את המכתב'],
    ['Cyrillic', 'Ты видела письмо?'],
    ['Greek', 'Είδες το γράμμα;'],
    ['Vietnamese', 'Nguyễn đã về nhà'],
    ['Chinese', '你看到那封信了吗？'],
    ['Japanese', 'この場所は何ですか？'],
    ['Korean', '그 편지를 봤어요?'],
    ['symbols', '♪ ₹500 → 🙂'],
  ])('gives %s text back to a reader', async (_name, text) => {
    const layout = await layOut(`!${text}`);

    expect(layout.missingCharacters).toEqual([]);
    expect(extractText(await writePdf(layout, testFonts)).trim()).toBe(text);
  });

  it('sets Hebrew right to left, with its digits in order', async () => {
    const [, ...dialogue] = extractWords(
      await createPdf('@דנה\nחדר 12, עכשיו!'),
    );
    const leftToRight = dialogue.sort((a, b) => a.left - b.left);

    expect(leftToRight.map(word => word.text).join('')).toBe('!וישכע,12רדח');
  });

  it('keeps a Latin extension whole beside a Hebrew name', async () => {
    const words = extractWords(await createPdf('@דנה (V.O.)\nכן'));

    expect(words.map(word => word.text)).toContain('(V.O.)');
  });

  it('gives back more distinct characters than one byte can number', async () => {
    const text = String.fromCodePoint(
      ...Array.from({ length: 600 }, (_value, index) => 0x4e00 + index),
    );

    expect(extractText(await createPdf(text)).replace(/\s/g, '')).toBe(text);
  });

  it('keeps characters of PDF syntax as text', async () => {
    const text = 'a) Tj (b \\ <c> /F1 % ET';

    expect(extractText(await createPdf(text)).trim()).toBe(text);
  });
});

describe('file', () => {
  it('embeds subsets of only the faces in use', async () => {
    const fonts = listFonts(await createPdf('Plain *italic* தமிழ்'));

    expect(fonts).toEqual([
      expect.stringMatching(/\+CourierPrime-Regular .* yes yes yes/),
      expect.stringMatching(/\+CourierPrime-Italic .* yes yes yes/),
      expect.stringMatching(/\+NotoSansTamil-Regular .* yes yes yes/),
    ]);
  });

  it('names the title and the author', async () => {
    const pdf = await createPdf('Title: இரவு (2)\nAuthor: Meera\n\nDust.');

    expect(runPoppler('pdfinfo', pdf, ['-'])).toMatch(
      /Title: +இரவு \(2\)\nAuthor: +Meera/,
    );
  });

  it('has a bookmark for each scene', async () => {
    const pdf = await createPdf('INT. MILL - DAY\n\n===\n\n.கடற்கரை');
    const xml = runPoppler('pdftohtml', pdf, ['-xml', '-stdout', '-', 'out']);

    expect(xml).toContain('<item page="1">INT. MILL - DAY</item>');
    expect(xml).toContain('<item page="2">கடற்கரை</item>');
  });

  it('is not written after a cancellation', async () => {
    const layout = await layOut('Dust.');
    const controller = new AbortController();

    const pdf = writePdf(layout, testFonts, { signal: controller.signal });
    controller.abort();

    await expect(pdf).rejects.toBeInstanceOf(TaskCancelledError);
  });
});
