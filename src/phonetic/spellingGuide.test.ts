import { LANGUAGE_CODES } from '../transliteration/languages';
import { loadTransliterator } from '../transliteration/testing/loadTransliterator';
import { SPELLING_GUIDE } from './spellingGuide';

test.each(LANGUAGE_CODES)(
  '%s: each example shows the first candidate',
  async language => {
    const transliterator = await loadTransliterator(language);
    const examples = SPELLING_GUIDE[language].flatMap(tip => tip.examples);

    expect(
      examples.map(([latin]) => [
        latin,
        transliterator.getCandidates(latin)[0],
      ]),
    ).toEqual(examples);
  },
);
