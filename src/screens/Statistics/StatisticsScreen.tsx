import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Spinner, StateMessage } from '../../components/ui';
import { getStatistics } from '../../fountain';
import type { ScreenProps } from '../../navigation/routes';
import { usePageMap } from '../../pages/usePageMap';
import { DocumentGate } from '../../storage/DocumentGate';
import type { ScriptDocument } from '../../storage/types';
import { useFountainDocument } from '../../tools/useFountainDocument';
import { StatisticsCharts } from './StatisticsCharts';
import { TotalTiles } from './TotalTiles';

interface Props {
  document: ScriptDocument;
}

function StatisticsContent({ document }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const pageMap = usePageMap(document);
  const parsed = useFountainDocument(document);
  const statistics = useMemo(() => parsed && getStatistics(parsed), [parsed]);

  if (!statistics) {
    return <Spinner />;
  }
  if (statistics.wordCount === 0) {
    return (
      <StateMessage
        icon={ChartColumn}
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage')}
      >
        <Button
          label={t('statistics.emptyAction')}
          onPress={navigation.goBack}
        />
      </StateMessage>
    );
  }
  return (
    <>
      <TotalTiles statistics={statistics} pageCount={pageMap?.pageCount} />
      <StatisticsCharts statistics={statistics} />
    </>
  );
}

export function StatisticsScreen({
  route,
}: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <DocumentGate scriptId={route.params.scriptId}>
      {document => (
        <Screen title={t('statistics.title')}>
          <StatisticsContent document={document} />
        </Screen>
      )}
    </DocumentGate>
  );
}
