import { useQuery, keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TextField } from '../../components/ui';
import { usePhoneticService } from '../../phonetic/PhoneticProvider';
import { SPELLING_GUIDE } from '../../phonetic/spellingGuide';
import { cornerRadius, space, useTheme } from '../../theme';
import type { LanguageCode } from '../../transliteration/languages';

interface Props {
  language: LanguageCode;
}

const WORD = /[^\s.,;:!?]+/g;

/** A field that shows the candidates of the last word typed into it. */
export function WordTrial({ language }: Props): ReactElement {
  const { t } = useTranslation('languages');
  const { colors } = useTheme();
  const service = usePhoneticService();
  const [text, setText] = useState('');
  const latin = text.toLowerCase().match(WORD)?.pop() ?? '';
  const { data, isError } = useQuery({
    queryKey: ['phoneticCandidates', language, latin],
    queryFn: () => service.getCandidates(language, latin),
    enabled: latin !== '',
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const candidates = latin === '' ? undefined : data;
  const hint =
    candidates?.length === 0 ? 'guide.noCandidates' : 'guide.tryHint';

  return (
    <View style={styles.trial}>
      <TextField
        label={t('guide.tryLabel')}
        placeholder={SPELLING_GUIDE[language][0].examples[0][0]}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        hint={candidates?.length ? undefined : t(hint)}
        error={
          isError
            ? t('loadFailed', { language: t(`names.${language}`) })
            : undefined
        }
      />
      {candidates?.length ? (
        <View
          role="list"
          aria-label={t('guide.candidates')}
          aria-live="polite"
          style={styles.candidates}
        >
          {candidates.map((word, index) => (
            <View
              key={word}
              role="listitem"
              style={[
                styles.candidate,
                {
                  backgroundColor:
                    index === 0 ? colors.accentTint : colors.field,
                },
              ]}
            >
              <Text color={index === 0 ? 'accent' : 'text'} weight="600">
                {word}
              </Text>
            </View>
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  trial: { gap: space.sm },
  candidates: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  candidate: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: cornerRadius.pill,
  },
});
