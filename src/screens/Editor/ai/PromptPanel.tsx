import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAssistant, useAssistantState } from '../../../ai/AssistantProvider';
import { MAX_PROMPT_LENGTH, countCodePoints } from '../../../ai/types';
import { useAllowance } from '../../../ai/useAllowance';
import { Divider, Text, TextInput } from '../../../components/ui';
import { cornerRadius, space, useTheme } from '../../../theme';

interface Props {
  /** Says where the generated text goes. */
  position: string;
}

export function PromptPanel({ position }: Props): ReactElement {
  const { t } = useTranslation('ai');
  const { colors } = useTheme();
  const { store } = useAssistant();
  const { mode, prompt } = useAssistantState(state => state);
  const allowance = useAllowance();
  const length = countCodePoints(prompt);
  const isTooLong = length > MAX_PROMPT_LENGTH;

  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors.field,
          borderColor: isTooLong ? colors.danger : colors.divider,
        },
      ]}
    >
      <View style={styles.status}>
        <Text
          variant="caption"
          color="mutedText"
          weight="500"
          numberOfLines={1}
          style={styles.position}
        >
          {position}
        </Text>
        <Text
          variant="caption"
          color={allowance.isExhausted ? 'warning' : 'accent'}
          weight="600"
        >
          {allowance.summary}
        </Text>
      </View>
      <Divider />
      <TextInput
        multiline
        aria-label={t('prompt')}
        placeholder={t(`placeholders.${mode}`)}
        value={prompt}
        onChangeText={text => store.setState({ prompt: text })}
        style={styles.input}
      />
      <Text
        variant="caption"
        color={isTooLong ? 'danger' : 'mutedText'}
        align="right"
        style={styles.length}
      >
        {t('promptLength', { length, limit: MAX_PROMPT_LENGTH })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: cornerRadius.xl },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  position: { flexShrink: 1 },
  input: {
    minHeight: 84,
    maxHeight: 160,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    lineHeight: 21,
    textAlignVertical: 'top',
  },
  length: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
