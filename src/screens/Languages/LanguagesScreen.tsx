import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceRow,
  RowGroup,
  Screen,
  Text,
  ToggleRow,
} from '../../components/ui';
import {
  usePhoneticService,
  usePhoneticSettings,
} from '../../phonetic/PhoneticProvider';
import { PHONETIC_SCOPES } from '../../phonetic/protocol';
import { SPELLING_GUIDE } from '../../phonetic/spellingGuide';
import { LANGUAGE_CODES, LANGUAGES } from '../../transliteration/languages';
import { LearnedWords } from './LearnedWords';
import { SpellingGuide } from './SpellingGuide';
import { SystemKeyboardSteps } from './SystemKeyboardSteps';

export function LanguagesScreen(): ReactElement {
  const { t } = useTranslation('languages');
  const service = usePhoneticService();
  const { languages, currentLanguage, scope } = usePhoneticSettings();
  const toggleHelp =
    currentLanguage &&
    t(languages.length > 1 ? 'phonetic.footerMany' : 'phonetic.footerOne', {
      letter: LANGUAGES[currentLanguage].firstLetter,
      language: t(`names.${currentLanguage}`),
    });

  return (
    <Screen title={t('title')}>
      <Text color="mutedText">{t('intro')}</Text>

      <RowGroup title={t('phonetic.title')} footer={toggleHelp ?? undefined}>
        {LANGUAGE_CODES.map(language => {
          const [latin, word] = SPELLING_GUIDE[language][0].examples[0];
          return (
            <ToggleRow
              key={language}
              label={`${t(`names.${language}`)} · ${LANGUAGES[language].nativeName}`}
              description={t('phonetic.example', { latin, word })}
              value={languages.includes(language)}
              onChange={isOn => service.setLanguageEnabled(language, isOn)}
            />
          );
        })}
      </RowGroup>

      {currentLanguage && (
        <>
          <RowGroup title={t('scope.title')}>
            {PHONETIC_SCOPES.map(option => (
              <ChoiceRow
                key={option}
                label={t(`scope.${option}`)}
                description={t(`scope.${option}Note`)}
                isSelected={option === scope}
                onPress={() => service.settings.setState({ scope: option })}
              />
            ))}
          </RowGroup>
          <SpellingGuide language={currentLanguage} />
          <LearnedWords />
        </>
      )}

      <SystemKeyboardSteps />
    </Screen>
  );
}
