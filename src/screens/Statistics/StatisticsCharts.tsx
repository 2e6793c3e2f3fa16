import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui';
import type { ScriptStatistics } from '../../fountain';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { DonutChart } from './DonutChart';
import { SceneLengthChart } from './SceneLengthChart';
import { useFormatShare } from './useFormatShare';

interface Props {
  statistics: ScriptStatistics;
}

const SETTING_COLORS = [
  ['interior', 'accent'],
  ['exterior', 'text'],
  ['both', 'mutedText'],
  ['unspecified', 'divider'],
] as const;

const DAYLIGHT_COLORS = [
  ['day', 'accent'],
  ['night', 'text'],
  ['twilight', 'mutedText'],
  ['unspecified', 'divider'],
] as const;

/** Leaves out each chart that has nothing to show. */
export function StatisticsCharts({ statistics }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const formatShare = useFormatShare();
  const { characters, scenes, locations, dialogueWordCount } = statistics;

  return (
    <>
      {characters.length > 0 && (
        <ChartCard title={t('statistics.dialogueShare')}>
          <Text variant="footnote" color="mutedText">
            {t('statistics.dialogueSummary', {
              share: formatShare(dialogueWordCount, statistics.wordCount),
            })}
          </Text>
          <BarChart
            entries={characters}
            formatCount={count =>
              t('statistics.countAndShare', {
                amount: t('wordCount', { count }),
                share: formatShare(count, dialogueWordCount),
              })
            }
          />
        </ChartCard>
      )}
      {scenes.length > 1 && (
        <ChartCard title={t('statistics.sceneLength')}>
          <SceneLengthChart scenes={scenes} />
        </ChartCard>
      )}
      {scenes.length > 0 && (
        <>
          <ChartCard title={t('statistics.settings')}>
            <DonutChart
              slices={SETTING_COLORS.map(([name, color]) => ({
                label: t(`statistics.setting.${name}`),
                count: statistics.settings[name],
                color,
              }))}
            />
          </ChartCard>
          <ChartCard title={t('statistics.daylight')}>
            <DonutChart
              slices={DAYLIGHT_COLORS.map(([name, color]) => ({
                label: t(`statistics.time.${name}`),
                count: statistics.daylight[name],
                color,
              }))}
            />
          </ChartCard>
        </>
      )}
      {locations.length > 0 && (
        <ChartCard title={t('statistics.locations')}>
          <BarChart
            entries={locations}
            formatCount={count => t('sceneCount', { count })}
          />
        </ChartCard>
      )}
    </>
  );
}
