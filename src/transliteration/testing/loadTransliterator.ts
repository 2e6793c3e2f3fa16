import { readProjectAsset } from '../../../scripts/readProjectAsset';
import { getWordListPath, type LanguageCode } from '../languages';
import { createTransliterator } from '../transliterator';

export async function loadTransliterator(language: LanguageCode) {
  return createTransliterator(
    language,
    await readProjectAsset(getWordListPath(language)),
  );
}
