import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowToast } from '../../../components/toast';
import { Text, Touchable } from '../../../components/ui';
import { useMemoService, useRecordingState } from '../../../memos/hooks';
import { formatDuration } from '../../../memos/memoRules';
import { MAX_DURATION_SECONDS } from '../../../memos/types';
import { cornerRadius, space, useTheme } from '../../../theme';
import { LevelMeter } from './LevelMeter';

interface Props {
  scriptId: string;
}

export function RecordingControls({ scriptId }: Props): ReactElement {
  const { t } = useTranslation('memos');
  const { colors } = useTheme();
  const showToast = useShowToast();
  const service = useMemoService();
  const isRecording = useRecordingState(state => state.isRecording);
  const elapsed = useRecordingState(state =>
    formatDuration(state.elapsedSeconds),
  );
  const limit = formatDuration(MAX_DURATION_SECONDS);

  function startRecording(): void {
    service.startRecording(scriptId).catch(error => {
      console.error(error);
      showToast({ tone: 'error', message: t('toast.startFailed') });
    });
  }

  return (
    <View style={styles.controls}>
      <Text
        role="timer"
        aria-label={t('elapsed', { elapsed, limit })}
        variant="largeTitle"
        style={styles.timer}
      >
        {elapsed}
        <Text color="mutedText" weight="400" style={styles.limit}>
          {` / ${limit}`}
        </Text>
      </Text>
      <LevelMeter />
      <Touchable
        aria-label={t(isRecording ? 'stop' : 'record')}
        onPress={isRecording ? () => service.stopAudio() : startRecording}
        style={[styles.button, { borderColor: colors.divider }]}
      >
        <View
          style={[
            isRecording ? styles.stopMark : styles.recordMark,
            { backgroundColor: colors.danger },
          ]}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: space.sm },
  timer: { fontVariant: ['tabular-nums'] },
  // A nested text's line height would apply to the whole line on Android.
  limit: { lineHeight: undefined },
  button: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: cornerRadius.pill,
  },
  recordMark: { width: 52, height: 52, borderRadius: cornerRadius.pill },
  stopMark: { width: 24, height: 24, borderRadius: 6 },
});
