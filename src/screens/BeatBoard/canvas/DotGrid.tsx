import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import type { Size } from '../../../beats/geometry';
import { useTheme } from '../../../theme';
import type { Camera } from './useCamera';

const SPACING = 24;

interface Props {
  camera: Camera;
  size: Size;
}

/** One canvas-sized picture, shifted by less than its period, looks endless. */
export const DotGrid = memo(function DotGridView({
  camera,
  size,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y, scale } = camera;
  const width = size.width + 2 * SPACING;
  const height = size.height + 2 * SPACING;

  const gridStyle = useAnimatedStyle(() => {
    // From 1 to 2, so that the dots are similarly dense at every zoom.
    const gridScale = scale.get() / 2 ** Math.floor(Math.log2(scale.get()));
    const period = SPACING * gridScale;
    return {
      transform: [
        { translateX: (x.get() % period) - period },
        { translateY: (y.get() % period) - period },
        { scale: gridScale },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.grid, gridStyle]}>
      <Svg width={width} height={height}>
        <Defs>
          <Pattern
            id="dots"
            width={SPACING}
            height={SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={1}
              cy={1}
              r={1}
              fill={colors.mutedText}
              opacity={0.35}
            />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill="url(#dots)" />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
