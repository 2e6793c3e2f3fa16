import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Text } from '../../components/ui';
import { useDateFormatters } from '../../i18n/dates';
import type { Conflict } from '../../sync/TrackedScript';
import type { Resolution } from '../../sync/types';
import { space, useTheme } from '../../theme';
import { PassageExcerpt } from './PassageExcerpt';

const sides = {
  mine: { icon: Smartphone, buttonKey: 'conflict.keepMine' },
  theirs: { icon: Cloud, buttonKey: 'conflict.keepTheirs' },
} as const;

interface Props {
  conflict: Conflict;
  side: Resolution;
  updatedAt: number;
  onKeep(side: Resolution): void;
}

export function VersionCard({
  conflict,
  side,
  updatedAt,
  onKeep,
}: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const { formatDateTime } = useDateFormatters();
  const { icon: SideIcon, buttonKey } = sides[side];
  const { passages, passageCount, resolution } = conflict;
  const hiddenCount = passageCount - passages.length;

  return (
    <Card
      testID={`version-${side}`}
      style={[styles.card, { borderColor: colors.divider }]}
    >
      <View style={styles.header}>
        <SideIcon size={16} color={colors.mutedText} />
        <Text
          role="heading"
          variant="footnote"
          color="mutedText"
          weight="600"
          style={styles.label}
        >
          {t(`conflict.${side}`, { time: formatDateTime(updatedAt) })}
        </Text>
      </View>
      <Divider />
      <View style={styles.body}>
        {passages.map((passage, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <PassageExcerpt passage={passage} side={side} />
          </Fragment>
        ))}
        {hiddenCount > 0 && (
          <Text variant="footnote" color="mutedText" align="center">
            {t('conflict.more', { count: hiddenCount })}
          </Text>
        )}
        <Button
          label={t(buttonKey)}
          variant="secondary"
          isBusy={resolution === side}
          isDisabled={resolution !== undefined && resolution !== side}
          onPress={() => onKeep(side)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  label: { flexShrink: 1 },
  body: { gap: space.lg, padding: space.lg },
  button: { minHeight: 44 },
});
