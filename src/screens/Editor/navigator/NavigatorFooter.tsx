import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { getSceneLabel, type OutlineScene } from '../../../fountain';
import { space } from '../../../theme';

interface Props {
  sceneCount: number;
  visibleSceneCount: number;
  movingScene: OutlineScene | null;
  onCancelMove(): void;
}

export function NavigatorFooter({
  sceneCount,
  visibleSceneCount,
  movingScene,
  onCancelMove,
}: Props): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const total = t('sceneCount', { count: sceneCount });

  return (
    <View aria-live="polite" style={styles.footer}>
      {movingScene ? (
        <>
          <View style={styles.text}>
            <Text weight="600">
              {t('navigator.moving', { number: getSceneLabel(movingScene) })}
            </Text>
            <Text variant="footnote" color="mutedText">
              {t('navigator.moveHint')}
            </Text>
          </View>
          <Button
            label={t('common:cancel')}
            variant="secondary"
            size="small"
            onPress={onCancelMove}
          />
        </>
      ) : (
        <Text variant="footnote" color="mutedText">
          {visibleSceneCount === sceneCount
            ? total
            : t('navigator.filteredCount', { count: visibleSceneCount, total })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
});
