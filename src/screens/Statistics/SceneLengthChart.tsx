import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from '../../components/ui';
import type { NamedCount } from '../../fountain';
import { space, useTheme } from '../../theme';

interface Props {
  scenes: readonly NamedCount[];
}

const MAX_COLUMN_COUNT = 64;

function getAverageCount(scenes: readonly NamedCount[]): number {
  return scenes.reduce((sum, scene) => sum + scene.count, 0) / scenes.length;
}

/** In a long script, one column is the average of several adjacent scenes. */
function getColumnValues(scenes: readonly NamedCount[]): number[] {
  const groupSize = Math.ceil(scenes.length / MAX_COLUMN_COUNT);
  return Array.from(
    { length: Math.ceil(scenes.length / groupSize) },
    (_, index) =>
      getAverageCount(scenes.slice(index * groupSize, (index + 1) * groupSize)),
  );
}

export function SceneLengthChart({ scenes }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const values = getColumnValues(scenes);
  const maxValue = Math.max(...values, 1);
  const longest = scenes.reduce((a, b) => (b.count > a.count ? b : a));
  const facts = [
    [t('statistics.averageScene'), Math.round(getAverageCount(scenes))],
    [t('statistics.longestScene', { heading: longest.name }), longest.count],
  ] as const;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('statistics.sceneLengthChart')}
        style={styles.chart}
      >
        <View style={styles.columns}>
          {values.map((value, index) => (
            <View
              key={index}
              style={[
                styles.column,
                {
                  height: `${(value / maxValue) * 100}%`,
                  backgroundColor: colors.accent,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="mutedText">
            {t('statistics.firstScene')}
          </Text>
          <Text variant="caption" color="mutedText">
            {t('statistics.lastScene', { number: scenes.length })}
          </Text>
        </View>
      </View>
      <Divider />
      {facts.map(([label, count]) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="footnote" weight="600" style={styles.label}>
            {label}
          </Text>
          <Text variant="footnote" color="mutedText">
            {t('wordCount', { count })}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  columns: { height: 88, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  column: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flex: 1 },
});
