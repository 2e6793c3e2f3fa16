import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/ui';
import type { ScriptStatistics } from '../../fountain';
import { space } from '../../theme';

interface Props {
  statistics: ScriptStatistics;
  /** Undefined until the script has been paginated. */
  pageCount: number | undefined;
}

export function TotalTiles({ statistics, pageCount }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const totals = [
    ['pages', pageCount],
    ['scenes', statistics.scenes.length],
    ['words', statistics.wordCount],
    ['speakingParts', statistics.characters.length],
  ] as const;

  return (
    <View style={styles.tiles}>
      {totals.map(([name, value]) => (
        <Card
          key={name}
          accessible
          testID={`total-${name}`}
          style={styles.tile}
        >
          <Text variant="largeTitle">
            {value === undefined
              ? t('statistics.countingPages')
              : t('statistics.number', { value })}
          </Text>
          <Text variant="footnote" color="mutedText">
            {t(`statistics.${name}`, { count: value ?? 0 })}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexBasis: '45%', flexGrow: 1, paddingVertical: space.md },
});
