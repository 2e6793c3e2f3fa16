import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/ui';
import type { NamedCount } from '../../fountain';
import { cornerRadius, space, useTheme } from '../../theme';

interface Props {
  /** Largest first. */
  entries: readonly NamedCount[];
  formatCount(count: number): string;
}

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 50;

export function BarChart({ entries, formatCount }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const maxCount = Math.max(entries[0].count, 1);
  const nextRowCount = rowCount + ROW_COUNT_INCREMENT;

  function getButtonLabel(): string {
    if (rowCount >= entries.length) {
      return t('statistics.showFewer');
    }
    return nextRowCount >= entries.length
      ? t('statistics.showAll', { count: entries.length })
      : t('statistics.showMore');
  }

  return (
    <>
      {entries.slice(0, rowCount).map(({ name, count }) => (
        <View key={name} accessible testID="bar" style={styles.row}>
          <View style={styles.labels}>
            <Text variant="footnote" weight="600" style={styles.name}>
              {name}
            </Text>
            <Text variant="footnote" color="mutedText">
              {formatCount(count)}
            </Text>
          </View>
          <View style={[styles.track, { backgroundColor: colors.field }]}>
            <View
              style={[
                styles.track,
                {
                  width: `${(count / maxCount) * 100}%`,
                  backgroundColor: colors.accent,
                },
              ]}
            />
          </View>
        </View>
      ))}
      {entries.length > INITIAL_ROW_COUNT && (
        <Button
          label={getButtonLabel()}
          variant="plain"
          size="small"
          style={styles.button}
          onPress={() =>
            setRowCount(
              rowCount >= entries.length ? INITIAL_ROW_COUNT : nextRowCount,
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
  track: { height: 8, borderRadius: cornerRadius.pill },
  button: { marginVertical: -space.sm },
});
