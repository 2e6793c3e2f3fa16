import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NetworkError } from '../../../api/errors';
import { useShowToast } from '../../../components/toast';
import { Touchable } from '../../../components/ui';
import { useMemoService, useRecordingState } from '../../../memos/hooks';
import type { Memo } from '../../../memos/types';
import { MIN_TOUCH_SIZE, cornerRadius, useTheme } from '../../../theme';

interface Props {
  memo: Memo;
}

export function PlayButton({ memo }: Props): ReactElement {
  const { t } = useTranslation('memos');
  const { colors } = useTheme();
  const showToast = useShowToast();
  const { player } = useMemoService();
  const isRecording = useRecordingState(state => state.isRecording);
  const isPlaying = useStore(player.store, state => state.memoId === memo.id);
  const isLoading = useStore(
    player.store,
    state => state.memoId === memo.id && state.positionSeconds === null,
  );
  const Icon = isPlaying ? Square : Play;

  function playMemo(): void {
    player.playMemo(memo).catch(error => {
      const isOffline = error instanceof NetworkError;
      showToast({
        tone: 'error',
        message: t(isOffline ? 'toast.playOffline' : 'toast.playFailed'),
      });
    });
  }

  return (
    <Touchable
      aria-label={t(isPlaying ? 'stopPlayback' : 'play')}
      disabled={isRecording || memo.error === 'recording_lost'}
      onPress={isPlaying ? () => player.stopPlayback() : playMemo}
      style={styles.target}
    >
      <View style={[styles.tile, { backgroundColor: colors.accentTint }]}>
        {isLoading ? (
          <ActivityIndicator size="small" color={colors.accent} />
        ) : (
          <Icon
            size={isPlaying ? 14 : 18}
            color={colors.accent}
            fill={isPlaying ? colors.accent : 'none'}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.sm,
  },
});
