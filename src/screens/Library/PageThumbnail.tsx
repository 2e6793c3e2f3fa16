import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { themes, useTheme } from '../../theme';

const WIDTH = 44;
const HEIGHT = 58;
// Paper is white in every theme.
const paperColors = themes.light.colors;

/** A drawing of a screenplay page: heading, action, cue, dialogue. */
export function PageThumbnail(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.page, { borderColor: colors.divider }]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M8 10h20M18 28h8"
          stroke={paperColors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d="M8 16h28M8 22h24M13 34h18M13 40h14M8 47h26"
          stroke={paperColors.mutedText}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    backgroundColor: paperColors.page,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: 4,
  },
});
