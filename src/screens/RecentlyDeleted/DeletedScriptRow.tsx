import { millisecondsInDay } from 'date-fns/constants';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, Card, IconButton, Text } from '../../components/ui';
import { getPurgeTime } from '../../storage/limits';
import type { ScriptMetadata } from '../../storage/types';
import { space } from '../../theme';

/** With less room than this, the buttons wrap under the title. */
const MIN_TEXT_WIDTH = 120;

export type DeletedScript = ScriptMetadata & { deletedAt: number };

interface Props {
  script: DeletedScript;
  onRestore(): void;
  onPurge(): void;
}

export function DeletedScriptRow({
  script: { title, deletedAt, pageCount },
  onRestore,
  onPurge,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const { fontScale } = useWindowDimensions();
  const remainingTime = getPurgeTime(deletedAt) - Date.now();
  const daysLeft = t('deleted.daysLeft', {
    count: Math.max(1, Math.ceil(remainingTime / millisecondsInDay)),
  });

  return (
    <Card style={styles.card}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" color="mutedText">
          {pageCount
            ? `${t('pages', { count: pageCount })} · ${daysLeft}`
            : daysLeft}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          size="small"
          label={t('deleted.restore')}
          accessibilityLabel={t('deleted.restoreScript', { title })}
          onPress={onRestore}
        />
        <IconButton
          icon={Trash}
          iconSize={20}
          color="danger"
          label={t('deleted.purgeScript', { title })}
          onPress={onPurge}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingEnd: space.xs,
    paddingVertical: space.md,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
