import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { useRecordingState } from '../../../memos/hooks';
import { formatDuration } from '../../../memos/memoRules';
import { FLOATING_SHADOW, cornerRadius, space, useTheme } from '../../../theme';

const SIZE = 48;

interface Props {
  onPress(): void;
}

/** Floats over the page, and shows the elapsed time while recording. */
export function RecorderButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation('memos');
  const { colors } = useTheme();
  const isRecording = useRecordingState(state => state.isRecording);
  const elapsed = useRecordingState(state =>
    formatDuration(state.elapsedSeconds),
  );

  return (
    <Touchable
      aria-label={t(isRecording ? 'recordingButton' : 'title')}
      onPress={() => onPress()}
      style={[
        styles.button,
        isRecording && styles.recording,
        {
          backgroundColor: isRecording ? colors.danger : colors.card,
          borderColor: isRecording ? colors.danger : colors.divider,
        },
      ]}
    >
      <Mic size={22} color={isRecording ? colors.card : colors.accent} />
      {isRecording && (
        <Text color="card" weight="700" style={styles.elapsed}>
          {elapsed}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    minWidth: SIZE,
    minHeight: SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: cornerRadius.pill,
    boxShadow: FLOATING_SHADOW,
  },
  recording: { paddingStart: space.md, paddingEnd: space.lg },
  elapsed: { fontVariant: ['tabular-nums'] },
});
