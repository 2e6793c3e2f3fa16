import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, RowGroup, Text } from '../../components/ui';
import {
  usePhoneticService,
  usePhoneticSettings,
} from '../../phonetic/PhoneticProvider';
import { SPELLING_GUIDE } from '../../phonetic/spellingGuide';
import { scriptFonts, space } from '../../theme';
import { LANGUAGES, type LanguageCode } from '../../transliteration/languages';
import { WordTrial } from './WordTrial';

interface Props {
  language: LanguageCode;
}

export function SpellingGuide({ language }: Props): ReactElement {
  const { t } = useTranslation('languages');
  const { settings } = usePhoneticService();
  const { languages } = usePhoneticSettings();

  return (
    <RowGroup title={t('guide.title')} footer={t('guide.footer')}>
      <View style={styles.section}>
        {languages.length > 1 && (
          <View aria-label={t('guide.language')} style={styles.languages}>
            {languages.map(code => (
              <Chip
                key={code}
                label={LANGUAGES[code].nativeName}
                isSelected={code === language}
                onPress={() => settings.setState({ currentLanguage: code })}
              />
            ))}
          </View>
        )}
        <WordTrial language={language} />
      </View>
      {SPELLING_GUIDE[language].map(({ topic, examples }) => (
        <View key={topic} style={styles.section}>
          <Text variant="footnote" color="mutedText" weight="600">
            {t(`guide.topics.${topic}`)}
          </Text>
          <View style={styles.examples}>
            {examples.map(([latin, word]) => (
              <View key={latin} accessible style={styles.example}>
                <Text color="accent" style={styles.latin}>
                  {latin}
                </Text>
                <Text variant="headline" style={styles.word}>
                  {word}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  languages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  example: { flexGrow: 1, flexBasis: '45%' },
  latin: { fontFamily: scriptFonts.bold },
  word: { lineHeight: 28 },
});
