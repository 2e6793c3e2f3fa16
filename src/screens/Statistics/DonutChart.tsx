import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/ui';
import { cornerRadius, space, useTheme, type ColorName } from '../../theme';
import { useFormatShare } from './useFormatShare';

interface Slice {
  label: string;
  count: number;
  color: ColorName;
}

interface Props {
  slices: readonly Slice[];
}

const LEGEND_WIDTH = 168;
const SIZE = 104;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2;

function sumCounts(slices: readonly Slice[]): number {
  return slices.reduce((sum, slice) => sum + slice.count, 0);
}

/** The legend states every value, so the ring is hidden from screen readers. */
export function DonutChart({ slices: allSlices }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const formatShare = useFormatShare();
  const slices = allSlices.filter(slice => slice.count > 0);
  const total = sumCounts(slices);
  const lengthPerCount = CIRCUMFERENCE / total;
  const gapLength = slices.length > 1 ? GAP_LENGTH : 0;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ label, count, color }, index) => (
            <Circle
              key={label}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                Math.max(count * lengthPerCount - gapLength, 1),
                CIRCUMFERENCE,
              ]}
              strokeDashoffset={
                -sumCounts(slices.slice(0, index)) * lengthPerCount
              }
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.legend, { flexBasis: LEGEND_WIDTH * fontScale }]}>
        {slices.map(({ label, count, color }) => (
          <View key={label} accessible testID="slice" style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="footnote" weight="600" style={styles.label}>
              {label}
            </Text>
            <Text variant="footnote" color="mutedText">
              {t('statistics.countAndShare', {
                amount: t('statistics.number', { value: count }),
                share: formatShare(count, total),
              })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
  },
  // A circle's stroke starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, gap: space.sm },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  swatch: { width: 10, height: 10, borderRadius: cornerRadius.pill },
  label: { flexGrow: 1 },
});
