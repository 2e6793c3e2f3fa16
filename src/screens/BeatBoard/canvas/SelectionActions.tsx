import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Beat } from '../../../beats/beat';
import { getCardRect } from '../../../beats/cardLayout';
import { clampValue, type Size } from '../../../beats/geometry';
import { Button, IconButton } from '../../../components/ui';
import { FLOATING_SHADOW, space, useTheme } from '../../../theme';
import { useBoardSession } from '../BoardSession';
import { useBeatActions } from '../useBeatActions';
import { CONTROLS_HEIGHT } from './useCamera';

const GAP = space.md;

interface Props {
  beat: Beat;
}

/** Follows the selected card, at a size that does not depend on the zoom. */
export function SelectionActions({ beat }: Props): ReactElement {
  const { t } = useTranslation('beats');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { camera, headings, interaction } = useBoardSession();
  const { openBeat } = useBeatActions();
  const canvas = useStore(camera.store, state => state.size);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const isBroken = headings.resolveLink(beat).status === 'broken';
  const card = getCardRect(beat);
  const maxX = canvas.width - size.width - GAP;
  const maxY = canvas.height - insets.bottom - CONTROLS_HEIGHT - size.height;

  const { x, y, scale } = camera;
  const positionStyle = useAnimatedStyle(() => {
    const left = x.get() + card.x * scale.get();
    const top = y.get() + card.y * scale.get();
    const below = top + card.height * scale.get() + GAP;
    const preferredY = below <= maxY ? below : top - GAP - size.height;
    return {
      opacity: size.width > 0 ? 1 : 0,
      transform: [
        { translateX: clampValue(left, GAP, maxX) },
        { translateY: clampValue(preferredY, GAP, maxY) },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.actions, positionStyle]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <Button
        label={t(isBroken ? 'actions.relink' : 'actions.open')}
        icon={isBroken ? Link : PenLine}
        size="small"
        style={styles.floating}
        onPress={() => openBeat(beat)}
      />
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        label={t('actions.menu')}
        style={[styles.floating, { backgroundColor: colors.field }]}
        onPress={() => interaction.getState().openSheet('menu', beat)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
