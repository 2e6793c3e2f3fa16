import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { DamagedDataError } from '../storage/errors';
import type { Records } from '../storage/types';
import type { MemoApi, SpeechLanguage } from './types';

/** Every speech model has it, so it is offered before the server has answered. */
export const DEFAULT_LANGUAGE: SpeechLanguage = { code: 'en', name: 'English' };

const RECORD_KEY = 'memos/languages';

const languageSchema = z.object({ code: z.string(), name: z.string() });
const stateSchema = z.object({
  /** Null until the server has answered once. */
  languages: z.array(languageSchema).nullable(),
  selected: languageSchema,
});

type LanguageState = z.infer<typeof stateSchema>;

/** The speech model's languages and the writer's choice, kept for offline use. */
export class LanguageCatalog {
  readonly store = createStore<LanguageState>(() => ({
    languages: null,
    selected: DEFAULT_LANGUAGE,
  }));

  constructor(
    private readonly records: Records,
    private readonly api: MemoApi,
  ) {}

  get selectedCode(): string {
    return this.store.getState().selected.code;
  }

  async load(): Promise<void> {
    try {
      this.store.setState(
        (await this.records.get(RECORD_KEY, stateSchema)) ?? {},
      );
    } catch (error) {
      if (!(error instanceof DamagedDataError)) {
        throw error;
      }
      this.records.remove(RECORD_KEY);
    }
  }

  async refresh(): Promise<void> {
    const languages = await this.api.listLanguages();
    const selected =
      languages.find(({ code }) => code === this.selectedCode) ??
      DEFAULT_LANGUAGE;
    this.saveState({ languages, selected });
  }

  selectLanguage(selected: SpeechLanguage): void {
    this.saveState({ selected });
  }

  private saveState(fields: Partial<LanguageState>): void {
    this.store.setState(fields);
    this.records.set(RECORD_KEY, this.store.getState());
  }
}
