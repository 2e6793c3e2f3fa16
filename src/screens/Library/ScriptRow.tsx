import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card, IconButton, Text, Touchable } from '../../components/ui';
import { useDateFormatters } from '../../i18n/dates';
import type { ScriptMetadata } from '../../storage/types';
import { SyncBadge } from '../../sync/SyncBadge';
import { MAX_COMPACT_FONT_SCALE, space } from '../../theme';
import { PageThumbnail } from './PageThumbnail';

interface Props {
  script: ScriptMetadata;
  /** A new value renders the relative time again. */
  currentMinute: number;
  onOpen(script: ScriptMetadata): void;
  onShowActions(script: ScriptMetadata): void;
}

function ScriptRowView({ script, onOpen, onShowActions }: Props): ReactElement {
  const { t } = useTranslation('library');
  const { formatRelativeTime } = useDateFormatters();
  const { fontScale } = useWindowDimensions();
  const edited = t('edited', { time: formatRelativeTime(script.updatedAt) });
  const summary = script.pageCount
    ? `${t('pages', { count: script.pageCount })} · ${edited}`
    : edited;

  return (
    <Card testID="script-row" style={styles.card}>
      <Touchable
        onPress={() => onOpen(script)}
        onLongPress={() => onShowActions(script)}
        style={styles.script}
      >
        {fontScale <= MAX_COMPACT_FONT_SCALE && <PageThumbnail />}
        <View style={styles.text}>
          <Text testID="script-title" variant="headline" numberOfLines={2}>
            {script.title}
          </Text>
          <Text variant="footnote" color="mutedText">
            {summary}
          </Text>
          <View style={styles.badge}>
            <SyncBadge state={script.syncState} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        iconSize={20}
        color="mutedText"
        label={t('actionsFor', { title: script.title })}
        onPress={() => onShowActions(script)}
      />
    </Card>
  );
}

export const ScriptRow = memo(ScriptRowView);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingEnd: 2,
  },
  script: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  badge: { marginTop: space.xs },
});
