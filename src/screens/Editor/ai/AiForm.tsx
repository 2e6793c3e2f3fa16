import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshProfile, useSignedInSession } from '../../../account/hooks';
import { useAssistant, useAssistantState } from '../../../ai/AssistantProvider';
import { MAX_PROMPT_LENGTH, countCodePoints } from '../../../ai/types';
import { useAllowance } from '../../../ai/useAllowance';
import {
  Button,
  Chip,
  FieldError,
  Notice,
  SegmentedControl,
} from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScriptDocument } from '../../../storage/types';
import { space } from '../../../theme';
import { ExpiredSessionNotice } from '../../Account/ExpiredSessionNotice';
import { PromptPanel } from './PromptPanel';
import { usePlacementSummary } from './usePlacementSummary';

const MODES = ['continue', 'rewrite', 'characters'] as const;

interface Props {
  document: ScriptDocument;
}

export function AiForm({ document }: Props): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useNavigation();
  const { isExpired } = useSignedInSession();
  const assistant = useAssistant();
  const { mode, prompt, isGenerating, isLimitReached } = useAssistantState(
    state => state,
  );
  const { position, problem } = usePlacementSummary(document);
  const { isExhausted } = useAllowance();
  const isOnline = useIsOnline();
  const refreshProfile = useRefreshProfile();
  const isPromptTooLong = countCodePoints(prompt) > MAX_PROMPT_LENGTH;

  useEffect(() => {
    if (isOnline) {
      void refreshProfile();
    }
  }, [isOnline, refreshProfile]);

  function generate(): void {
    // An expected refusal is shown in this sheet. Otherwise the first text closes it.
    if (!isExhausted) {
      assistant.closePanel();
    }
    void assistant.generate();
  }

  function openUpgrade(): void {
    assistant.closePanel();
    navigation.navigate('Upgrade');
  }

  function addIdea(idea: string): void {
    assistant.store.setState({ prompt: `${prompt.trim()} ${idea}.`.trim() });
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isOnline && (
          <Notice
            tone="warning"
            icon={WifiOff}
            title={t('offline.title')}
            message={t('offline.message')}
          />
        )}
        {isOnline && isExpired && (
          <ExpiredSessionNotice onBeforeSignIn={() => assistant.closePanel()} />
        )}
        {isOnline && !isExpired && (isLimitReached || isExhausted) && (
          <Notice
            tone="warning"
            title={t('limit.title')}
            message={t('limit.message')}
            action={
              <Button
                size="small"
                label={t('common:upgrade')}
                onPress={openUpgrade}
              />
            }
          />
        )}
        <SegmentedControl
          label={t('mode')}
          options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          isDisabled={!isOnline}
          onChange={value => assistant.store.setState({ mode: value })}
        />
        {problem && <Notice message={problem} />}
        <PromptPanel position={position} />
        {isPromptTooLong && (
          <FieldError
            message={t('promptTooLong', { limit: MAX_PROMPT_LENGTH })}
          />
        )}
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.ideas}
        >
          {t(`ideas.${mode}`, { returnObjects: true }).map(idea => (
            <Chip
              key={idea}
              label={idea}
              isDisabled={!isOnline}
              onPress={() => addIdea(idea)}
            />
          ))}
        </ScrollView>
      </ScrollView>
      <Button
        label={t('generate')}
        isBusy={isGenerating}
        isDisabled={
          !isOnline || isExpired || isPromptTooLong || problem !== null
        }
        onPress={generate}
        style={styles.generate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  ideas: { gap: space.sm },
  generate: { marginHorizontal: space.lg, marginTop: space.md },
});
