import Maximize from 'lucide-react-native/icons/maximize';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/ui';
import { FLOATING_SHADOW, space, useTheme } from '../../theme';
import { useBoardSession } from './BoardSession';
import { useBeatActions } from './useBeatActions';

interface Props {
  hasZoom: boolean;
}

export function BoardControls({ hasZoom }: Props): ReactElement {
  const { t } = useTranslation('beats');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { board, camera, interaction } = useBoardSession();
  const { undoStep } = useBeatActions();
  const lastStep = useStore(board.store, state => state.undoSteps.at(-1));
  const percent = useStore(camera.store, state =>
    Math.round(state.viewport.scale * 100),
  );

  return (
    <View style={[styles.bar, { bottom: insets.bottom + space.lg }]}>
      {hasZoom && (
        <Button
          label={t('fit', { percent })}
          accessibilityLabel={t('fitLabel', { percent })}
          icon={Maximize}
          variant="secondary"
          size="small"
          style={styles.fit}
          onPress={camera.fitContent}
        />
      )}
      {lastStep && (
        <IconButton
          icon={Undo2}
          iconSize={18}
          label={t(`undo.${lastStep.type}`)}
          style={[styles.undo, { backgroundColor: colors.field }]}
          onPress={() => undoStep(lastStep)}
        />
      )}
      <IconButton
        icon={Plus}
        iconSize={26}
        color="onAccent"
        label={t('addCard')}
        style={[styles.add, { backgroundColor: colors.accent }]}
        onPress={() => interaction.getState().openSheet('form', null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  fit: { flexShrink: 1, boxShadow: FLOATING_SHADOW },
  undo: { boxShadow: FLOATING_SHADOW },
  add: {
    width: 56,
    height: 56,
    marginStart: 'auto',
    boxShadow: FLOATING_SHADOW,
  },
});
