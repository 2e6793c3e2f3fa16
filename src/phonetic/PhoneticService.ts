import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '../platform';
import type { Records } from '../storage/types';
import {
  LANGUAGE_CODES,
  getWordListPath,
  type LanguageCode,
} from '../transliteration/languages';
import {
  createTransliterator,
  type Preferences,
  type Transliterator,
} from '../transliteration/transliterator';
import { PHONETIC_SCOPES } from './protocol';

const SETTINGS_KEY = 'phonetic/settings';
const CHOICES_KEY = 'phonetic/choices';
export const MAX_CHOICE_COUNT = 2000;

const settingsSchema = z.object({
  /** The languages that the writer has turned on. */
  languages: z.array(z.enum(LANGUAGE_CODES)),
  /** The one of `languages` that the toggle switches to; null if there is none. */
  currentLanguage: z.enum(LANGUAGE_CODES).nullable(),
  /** The toggle's position: false while the writer types in Latin. */
  isActive: z.boolean(),
  scope: z.enum(PHONETIC_SCOPES),
});

export type PhoneticSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: PhoneticSettings = {
  languages: [],
  currentLanguage: null,
  isActive: false,
  scope: 'dialogue',
};

/** Pairs of "language:latin" and the chosen word, least recently chosen first. */
const choicesSchema = z.array(z.tuple([z.string(), z.string()]));

type Choices = ReadonlyMap<string, string>;

async function readRecord<Value>(
  records: Records,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return await records.get(key, schema);
  } catch (error) {
    console.warn(`Reading the record ${key} failed; using the default.`, error);
    return undefined;
  }
}

/** One profile's phonetic typing: its settings, its choices and the word lists. */
export class PhoneticService {
  readonly settings: StoreApi<PhoneticSettings>;
  readonly choices: StoreApi<Choices>;
  /** Only the latest language stays in memory. */
  private loaded: {
    language: LanguageCode;
    transliterator: Promise<Transliterator>;
  } | null = null;

  static async open(
    records: Records,
    files: Pick<Files, 'readAsset'>,
  ): Promise<PhoneticService> {
    const [settings, choices] = await Promise.all([
      readRecord(records, SETTINGS_KEY, settingsSchema),
      readRecord(records, CHOICES_KEY, choicesSchema),
    ]);
    const service = new PhoneticService(
      settings ?? DEFAULT_SETTINGS,
      new Map(choices),
      files,
    );
    service.settings.subscribe(value => records.set(SETTINGS_KEY, value));
    service.choices.subscribe(value => records.set(CHOICES_KEY, [...value]));
    return service;
  }

  private constructor(
    settings: PhoneticSettings,
    choices: Choices,
    private readonly files: Pick<Files, 'readAsset'>,
  ) {
    this.settings = createStore(() => settings);
    this.choices = createStore(() => choices);
  }

  /** A language that is turned on becomes the current one at once. */
  setLanguageEnabled(language: LanguageCode, isEnabled: boolean): void {
    const previous = this.settings.getState();
    const languages = LANGUAGE_CODES.filter(code =>
      code === language ? isEnabled : previous.languages.includes(code),
    );
    if (isEnabled) {
      this.settings.setState({
        languages,
        currentLanguage: language,
        isActive: true,
      });
    } else {
      const currentLanguage =
        languages.find(code => code === previous.currentLanguage) ??
        languages[0] ??
        null;
      this.settings.setState({ languages, currentLanguage });
    }
  }

  /** Reads the language's word list unless it is loaded. A failure is not kept. */
  loadLanguage(language: LanguageCode): Promise<Transliterator> {
    if (this.loaded?.language !== language) {
      const transliterator = this.files
        .readAsset(getWordListPath(language))
        .then(bytes => createTransliterator(language, bytes))
        .catch(error => {
          this.loaded = null;
          throw error;
        });
      this.loaded = { language, transliterator };
    }
    return this.loaded.transliterator;
  }

  async getCandidates(
    language: LanguageCode,
    latin: string,
    isOwnWord?: Preferences['isOwnWord'],
  ): Promise<string[]> {
    const transliterator = await this.loadLanguage(language);
    const chosenWord = this.choices.getState().get(`${language}:${latin}`);
    return transliterator.getCandidates(latin, { chosenWord, isOwnWord });
  }

  rememberChoice(language: LanguageCode, latin: string, word: string): void {
    const key = `${language}:${latin}`;
    const otherChoices = [...this.choices.getState()].filter(
      ([otherKey]) => otherKey !== key,
    );
    const choices = new Map(otherChoices.slice(1 - MAX_CHOICE_COUNT));
    this.choices.setState(choices.set(key, word), true);
  }

  forgetChoices(): void {
    this.choices.setState(new Map(), true);
  }
}
