import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useRecordingState } from '../../../memos/hooks';
import { LEVEL_COUNT } from '../../../memos/RecordingController';
import { useTheme } from '../../../theme';

const BAR_WIDTH = 3;
const BAR_SPACING = 6;
const WIDTH = LEVEL_COUNT * BAR_SPACING;
const HEIGHT = 48;
const MIN_BAR_HEIGHT = 1;

function drawBar(level: number, index: number): string {
  const height = Math.max(MIN_BAR_HEIGHT, level * (HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_SPACING} ${(HEIGHT - height) / 2}v${height}`;
}

/** The last seconds of input. It is one path, so an update changes one native view. */
export function LevelMeter(): ReactElement {
  const { colors } = useTheme();
  const levels = useRecordingState(state => state.levels);
  const isRecording = useRecordingState(state => state.isRecording);

  return (
    <View aria-hidden style={styles.meter}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={levels.map(drawBar).join('')}
          stroke={isRecording ? colors.danger : colors.divider}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch' },
});
