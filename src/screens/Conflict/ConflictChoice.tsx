import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Conflict } from '../../sync/TrackedScript';
import type { Resolution } from '../../sync/types';
import { space } from '../../theme';
import { VersionCard } from './VersionCard';

interface Props {
  conflict: Conflict;
  localUpdatedAt: number;
  onKeep(side: Resolution): void;
  onOpenScript(): void;
}

function isSingleLine({ passages }: Conflict): boolean {
  const [{ mine, theirs }] = passages;
  return (
    passages.length === 1 &&
    [mine, theirs].every(text => !text.trim().includes('\n'))
  );
}

export function ConflictChoice({
  conflict,
  localUpdatedAt,
  onKeep,
  onOpenScript,
}: Props): ReactElement {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();

  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {isSingleLine(conflict)
            ? t('conflict.headingLine')
            : t('conflict.heading', { count: conflict.passageCount })}
        </Text>
        <Text color="mutedText">
          {t('conflict.explanation', { title: conflict.copyTitle })}
        </Text>
      </View>
      {!isOnline && (
        <Notice tone="warning" icon={WifiOff} message={t('conflict.offline')} />
      )}
      <VersionCard
        conflict={conflict}
        side="mine"
        updatedAt={localUpdatedAt}
        onKeep={onKeep}
      />
      <VersionCard
        conflict={conflict}
        side="theirs"
        updatedAt={conflict.remoteUpdatedAt}
        onKeep={onKeep}
      />
      <View style={styles.footer}>
        <Text variant="footnote" color="mutedText" align="center">
          {t('conflict.otherEdits')}
        </Text>
        <Button
          label={t('conflict.keepWriting')}
          variant="plain"
          onPress={onOpenScript}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space.xs },
  footer: { gap: space.xs },
});
