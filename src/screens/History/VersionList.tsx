import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Card, GroupTitle, Row, StateMessage, Text } from '../../components/ui';
import { useListContentStyle } from '../../components/ui/useListContentStyle';
import { useDateFormatters } from '../../i18n/dates';
import type { SnapshotSummary } from '../../storage/types';
import { space } from '../../theme';

const icons = {
  automatic: Clock,
  named: Bookmark,
  beforeRestore: RotateCcw,
  beforeMerge: Merge,
  beforeDeletion: Scissors,
};

interface Props {
  snapshots: SnapshotSummary[];
  onSelect(snapshot: SnapshotSummary): void;
}

export function VersionList({ snapshots, onSelect }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { formatDateTime } = useDateFormatters();
  const contentStyle = useListContentStyle();
  const sections = [
    {
      key: 'named',
      title: t('namedGroup'),
      data: snapshots.filter(snapshot => snapshot.reason === 'named'),
    },
    {
      key: 'automatic',
      title: t('automaticGroup'),
      data: snapshots.filter(snapshot => snapshot.reason !== 'named'),
    },
  ].filter(section => section.data.length > 0);

  function renderSnapshot(snapshot: SnapshotSummary): ReactElement {
    const { name, reason, createdAt } = snapshot;
    const time = formatDateTime(createdAt);
    return (
      <Card style={styles.card}>
        <Row
          icon={icons[reason]}
          label={name ?? time}
          description={name === null ? t(`reasons.${reason}`) : time}
          onPress={() => onSelect(snapshot)}
        />
      </Card>
    );
  }

  if (sections.length === 0) {
    return (
      <StateMessage
        icon={History}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <SectionList
      sections={sections}
      keyExtractor={snapshot => snapshot.id}
      renderItem={({ item }) => renderSnapshot(item)}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <GroupTitle title={section.title} />
        </View>
      )}
      ListFooterComponent={
        <Text variant="footnote" color="mutedText" style={styles.note}>
          {t('retentionNote')}
        </Text>
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { paddingTop: space.xs },
  note: { paddingHorizontal: space.xs },
});
