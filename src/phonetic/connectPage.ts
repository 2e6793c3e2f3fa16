import type { ExtensionChannel } from '../editor/protocol';
import type { LanguageCode } from '../transliteration/languages';
import type { PhoneticService } from './PhoneticService';
import type { PhoneticHostMessage, PhoneticPageMessage } from './protocol';
import type { ScriptVocabulary } from './ScriptVocabulary';

interface Connection {
  channel: ExtensionChannel<PhoneticPageMessage, PhoneticHostMessage>;
  service: PhoneticService;
  language: LanguageCode;
  vocabulary: Pick<ScriptVocabulary, 'hasWord'>;
  onLoadError(error: unknown): void;
}

/** Answers the page's lookups and learns its choices, until disconnected. */
export function connectPage({
  channel,
  service,
  language,
  vocabulary,
  onLoadError,
}: Connection): () => void {
  async function answerLookup(latin: string): Promise<void> {
    const candidates = await service
      .getCandidates(language, latin, word => vocabulary.hasWord(word))
      .catch(error => {
        onLoadError(error);
        return [];
      });
    channel.send({ type: 'candidates', latin, candidates });
  }

  service.loadLanguage(language).catch(onLoadError);
  return channel.subscribe(message => {
    if (message.type === 'lookUp') {
      void answerLookup(message.latin);
    } else {
      service.rememberChoice(language, message.latin, message.word);
    }
  });
}
