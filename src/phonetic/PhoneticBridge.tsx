import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast';
import { useEditor, useEditorState } from '../editor/EditorContext';
import type { ScriptDocument } from '../storage/types';
import { connectPage } from './connectPage';
import { usePhoneticService, usePhoneticSettings } from './PhoneticProvider';
import {
  PHONETIC_CHANNEL,
  type PhoneticHostMessage,
  type PhoneticPageMessage,
} from './protocol';
import { ScriptVocabulary } from './ScriptVocabulary';

interface Props {
  document: ScriptDocument;
}

/** Connects the open editor to phonetic typing. It draws nothing. */
export function PhoneticBridge({ document }: Props): null {
  const { t } = useTranslation('languages');
  const showToast = useShowToast();
  const service = usePhoneticService();
  const { currentLanguage: language, isActive, scope } = usePhoneticSettings();
  const editor = useEditor();
  const loadCount = useEditorState(state => state.loadCount);
  const channel = useMemo(
    () =>
      editor.openChannel<PhoneticPageMessage, PhoneticHostMessage>(
        PHONETIC_CHANNEL,
      ),
    [editor],
  );

  // The connection outlives the toggle, so that a word that was finished just
  // before a switch to Latin still gets its answer.
  useEffect(() => {
    if (language === null) {
      return;
    }
    const vocabulary = new ScriptVocabulary(document);
    const disconnect = connectPage({
      channel,
      service,
      language,
      vocabulary,
      onLoadError(error) {
        console.warn(`Loading the word list ${language} failed.`, error);
        service.settings.setState({ isActive: false });
        showToast({
          tone: 'error',
          message: t('loadFailed', { language: t(`names.${language}`) }),
        });
      },
    });
    return () => {
      disconnect();
      vocabulary.dispose();
    };
  }, [channel, service, document, language, showToast, t]);

  useEffect(() => {
    if (loadCount > 0) {
      const isOn = isActive && language !== null;
      channel.send({ type: 'configure', scope: isOn ? scope : null });
    }
  }, [channel, loadCount, language, isActive, scope]);

  return null;
}
