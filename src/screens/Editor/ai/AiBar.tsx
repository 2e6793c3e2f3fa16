import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAssistant, useAssistantState } from '../../../ai/AssistantProvider';
import { useAllowance } from '../../../ai/useAllowance';
import { useShowToast } from '../../../components/toast';
import { Button, Chip, IconButton, Text } from '../../../components/ui';
import { useEditor } from '../../../editor/EditorContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../platform';
import {
  MAX_CONTENT_WIDTH,
  cornerRadius,
  space,
  useTheme,
} from '../../../theme';

interface ResultActionsProps {
  text: string;
}

function ResultActions({ text }: ResultActionsProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const assistant = useAssistant();
  const editor = useEditor();
  const { clipboard } = usePlatform();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const { isExhausted } = useAllowance();

  function copyText(): void {
    clipboard.copyText(text);
    showToast({ tone: 'success', message: t('copied') });
  }

  // Retrying starts with an undo, so it must not run when the request is bound to fail.
  const retry =
    isOnline && !isExhausted
      ? () => assistant.retry()
      : () => assistant.openPanel();

  return (
    <View style={styles.actions}>
      <Chip
        icon={Undo2}
        label={t('common:undo')}
        accessibilityLabel={t('undoResult')}
        onPress={() => editor.undo()}
      />
      <Chip icon={Copy} label={t('common:copy')} onPress={copyText} />
      <Chip icon={RotateCw} label={t('common:tryAgain')} onPress={retry} />
    </View>
  );
}

/** Shows a running generation with Stop, and afterwards what can be done with its text. */
export function AiBar(): ReactElement | null {
  const { t } = useTranslation('ai');
  const { colors } = useTheme();
  const assistant = useAssistant();
  const isGenerating = useAssistantState(state => state.isGenerating);
  const result = useAssistantState(state => state.result);

  if (!isGenerating && !result) {
    return null;
  }
  return (
    <View style={[styles.container, { backgroundColor: colors.page }]}>
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.card, borderColor: colors.divider },
        ]}
      >
        <View style={styles.status}>
          <Sparkles size={18} color={colors.accent} />
          <Text aria-live="polite" weight="600" style={styles.label}>
            {result ? t(`results.${result.kind}`) : t('writing')}
          </Text>
          {result ? (
            <IconButton
              icon={X}
              iconSize={18}
              color="mutedText"
              label={t('dismiss')}
              onPress={() => assistant.dismissResult()}
            />
          ) : (
            <Button
              variant="danger"
              size="small"
              icon={Square}
              label={t('stop')}
              onPress={() => assistant.stop()}
            />
          )}
        </View>
        {result && <ResultActions text={result.text} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: cornerRadius.xl + 7,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
  },
  label: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
});
