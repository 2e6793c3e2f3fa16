import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../transliteration/languages';
import { usePhoneticSettings } from './PhoneticProvider';

/** Returns the writer's languages for a settings row, such as "English · தமிழ்". */
export function useLanguagesSummary(): string {
  const { t } = useTranslation('languages');
  const { languages } = usePhoneticSettings();
  return [
    t('names.en'),
    ...languages.map(language => LANGUAGES[language].nativeName),
  ].join(' · ');
}
