import fc from 'fast-check';
import { readProjectAsset } from '../../scripts/readProjectAsset';
import { getConventionalSpellings } from './conventionalSpellings';
import {
  LANGUAGE_CODES,
  LANGUAGES,
  getWordListPath,
  type LanguageCode,
} from './languages';
import { loadTransliterator } from './testing/loadTransliterator';
import { MAX_LATIN_WORD_LENGTH, createTransliterator } from './transliterator';

const latinWords = fc.stringMatching(/^[a-z]{1,20}$/);

async function convertSentence(language: LanguageCode, latin: string) {
  const transliterator = await loadTransliterator(language);
  return latin
    .split(' ')
    .map(word => transliterator.getCandidates(word)[0])
    .join(' ');
}

function isWellFormed(word: string, language: LanguageCode) {
  const { blockStart } = LANGUAGES[language];
  return (
    /^\p{L}/u.test(word) &&
    word === word.normalize('NFC') &&
    [...word].every(
      character =>
        Math.floor(character.charCodeAt(0) / 128) === blockStart / 128,
    )
  );
}

test.each([
  ['ta', 'vanakkam eppadi irukeenga', 'வணக்கம் எப்படி இருக்கீங்க'],
  ['ta', 'enakku romba pidikkum', 'எனக்கு ரொம்ப பிடிக்கும்'],
  ['ta', 'unna paakanum vandhiya', 'உன்ன பாக்கணும் வந்தியா'],
  ['te', 'telusa ledha chuddam', 'తెలుసా లేదా చూద్దాం'],
  ['kn', 'nimge beka illva', 'ನಿಮ್ಗೆ ಬೇಕಾ ಇಲ್ವಾ'],
  ['ml', 'entho karanam undu', 'എന്തോ കാരണം ഉണ്ട്'],
  ['hi', 'kyunki unhone kaha', 'क्योंकि उन्होंने कहा'],
  ['te', 'nenu intiki vastanu', 'నేను ఇంటికి వస్తాను'],
  ['kn', 'namaskara oota aytha', 'ನಮಸ್ಕಾರ ಊಟ ಆಯ್ತಾ'],
  ['ml', 'enikku malayalam ariyilla', 'എനിക്ക് മലയാളം അറിയില്ല'],
  ['hi', 'kya haal hai', 'क्या हाल है'],
  ['hi', 'mujhe kuch nahi pata', 'मुझे कुछ नहीं पता'],
] as const)(
  '%s: "%s" ranks the everyday words first',
  async (language, latin, expected) => {
    expect(await convertSentence(language, latin)).toBe(expected);
  },
);

test.each([
  ['ta', 'sorry sir', 'சாரி சார்'],
  ['te', 'police station', 'పోలీస్ స్టేషన్'],
  ['kn', 'ok madam', 'ಓಕೆ ಮೇಡಂ'],
  ['ml', 'doctor please', 'ഡോക്ടർ പ്ലീസ്'],
  ['hi', 'Time kya h', 'टाइम क्या है'],
] as const)(
  '%s: "%s" ranks the conventional spellings first',
  async (language, latin, expected) => {
    expect(await convertSentence(language, latin)).toBe(expected);
  },
);

test.each(LANGUAGE_CODES)(
  '%s: each conventional spelling is a word of the script',
  language => {
    const words = [...getConventionalSpellings(language).values()];

    expect(words.filter(word => !isWellFormed(word, language))).toEqual([]);
  },
);

test('ranks the chosen word above a conventional spelling', async () => {
  const hindi = await loadTransliterator('hi');

  expect(hindi.getCandidates('sir', { chosenWord: 'सिर' })[0]).toBe('सिर');
});

test('a final u in Malayalam is a virama', async () => {
  expect(await convertSentence('ml', 'avanu veedanu')).toBe('അവന് വീടാണ്');
});

test('a final n, r or l in Malayalam is a chillu', async () => {
  expect(await convertSentence('ml', 'raman nair kadal')).toBe('രാമൻ നായർ കടൽ');
});

test('an everyday word does not displace one that is spelled exactly', async () => {
  const tamil = await loadTransliterator('ta');

  expect(tamil.getCandidates('paadam')[0]).toBe('பாடம்');
});

test('spells a word that is in no list', async () => {
  const telugu = await loadTransliterator('te');

  expect(telugu.getCandidates('gimbalakotti')).toContain('గింబలకొట్టి');
});

test('ignores letter case', async () => {
  const tamil = await loadTransliterator('ta');

  expect(tamil.getCandidates('VaNakkam')).toEqual(
    tamil.getCandidates('vanakkam'),
  );
});

test.each([
  '',
  '42',
  'mp3',
  '...',
  'https://example.com',
  'café',
  'two words',
  'வா',
  'a'.repeat(MAX_LATIN_WORD_LENGTH + 1),
])('has no candidates for "%s"', async input => {
  const tamil = await loadTransliterator('ta');

  expect(tamil.getCandidates(input)).toEqual([]);
});

test('ranks the chosen word first', async () => {
  const tamil = await loadTransliterator('ta');

  expect(tamil.getCandidates('nila', { chosenWord: 'நீலா' })[0]).toBe('நீலா');
});

test("ranks the writer's own word above a listed one", async () => {
  const tamil = await loadTransliterator('ta');
  const isOwnWord = (word: string) => word === 'நிலா';

  expect(tamil.getCandidates('nila')[0]).not.toBe('நிலா');
  expect(tamil.getCandidates('nila', { isOwnWord })[0]).toBe('நிலா');
});

test.each(LANGUAGE_CODES)(
  '%s: candidates are at most five distinct NFC words of the script',
  async language => {
    const transliterator = await loadTransliterator(language);

    fc.assert(
      fc.property(latinWords, latin => {
        const candidates = transliterator.getCandidates(latin);
        expect(candidates.length).toBeLessThanOrEqual(5);
        expect(
          [...new Set(candidates)].filter(word => isWellFormed(word, language)),
        ).toEqual(candidates);
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

test('refuses a truncated word list', async () => {
  const bytes = await readProjectAsset(getWordListPath('ta'));

  expect(() => createTransliterator('ta', bytes.subarray(0, 1000))).toThrow(
    'Word list has 1000 bytes',
  );
});

test('the word lists take at most 8 MB together', async () => {
  const files = await Promise.all(
    LANGUAGE_CODES.map(language => readProjectAsset(getWordListPath(language))),
  );

  expect(files.reduce((sum, file) => sum + file.length, 0)).toBeLessThanOrEqual(
    8_000_000,
  );
});
