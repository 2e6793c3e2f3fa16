import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import type { ExportOptions, ScriptSource } from '../../formats/types';
import type { ScriptLayout } from '../../pagination/types';
import { space } from '../../theme';
import { PageStrip } from './PageStrip';
import { PreviewPlaceholder } from './PreviewPlaceholder';
import { TextPreview } from './TextPreview';
import type { LatestResult } from './useLatestResult';
import { usePreviewSize } from './usePreviewSize';

interface Props {
  source: ScriptSource;
  options: ExportOptions;
  layoutResult: LatestResult<ScriptLayout>;
}

export function ExportPreview({
  source,
  options,
  layoutResult: { value: layout, hasFailed, retry },
}: Props): ReactElement {
  const { t } = useTranslation('transfer');
  const { height } = usePreviewSize();
  const { format } = options;

  function renderContent(): ReactElement {
    if (format === 'fountain' || format === 'txt') {
      return (
        <TextPreview
          key={format}
          {...options}
          format={format}
          source={source}
        />
      );
    }
    if (layout) {
      return <PageStrip layout={layout} />;
    }
    return <PreviewPlaceholder hasFailed={hasFailed} onRetry={retry} />;
  }

  function getSummary({ pageCount, sceneCount }: ScriptLayout): string {
    return pageCount === 0
      ? t('export.emptyScript')
      : t('export.summary', {
          pages: t('export.pageCount', { count: pageCount }),
          scenes: t('export.sceneCount', { count: sceneCount }),
        });
  }

  return (
    <View style={styles.preview}>
      <View style={{ height }}>{renderContent()}</View>
      <Text variant="footnote" color="mutedText" align="center">
        {layout ? getSummary(layout) : ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.xs, marginTop: -space.xs, marginBottom: -space.xs },
});
