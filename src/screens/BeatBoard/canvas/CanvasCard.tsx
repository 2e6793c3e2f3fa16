import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type { Beat } from '../../../beats/beat';
import { CARD_WIDTH, getCardHeight } from '../../../beats/cardLayout';
import type { Point } from '../../../beats/geometry';
import { cornerRadius, FLOATING_SHADOW, useTheme } from '../../../theme';
import { useBoardSession } from '../BoardSession';
import { CardFace } from '../CardFace';
import { useCardLabels } from '../useCardLabels';

interface Props {
  beat: Beat;
  isSelected: boolean;
  /** The card stays in place, faded, while `DraggedCard` follows the finger. */
  isDragged: boolean;
}

interface DraggedProps {
  beat: Beat;
  position: SharedValue<Point>;
}

function getFrame(beat: Beat): ViewStyle {
  return { left: beat.x, top: beat.y, height: getCardHeight(beat) };
}

function SelectionRing(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.ring, { borderColor: colors.accent }]} />;
}

/** Touches go to the canvas's gesture. A screen reader opens the card's menu. */
export const CanvasCard = memo(function CanvasCardView({
  beat,
  isSelected,
  isDragged,
}: Props): ReactElement {
  const { t } = useTranslation('beats');
  const { openSheet } = useBoardSession().interaction.getState();
  const labels = useCardLabels(beat);

  return (
    <View
      testID="beat-card"
      accessible
      role="button"
      aria-label={labels.accessibilityLabel}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'activate', label: t('actions.menu') }]}
      onAccessibilityAction={() => openSheet('menu', beat)}
      style={[styles.card, getFrame(beat), isDragged && styles.faded]}
    >
      <CardFace beat={beat} labels={labels} isFixedSize />
      {isSelected && <SelectionRing />}
    </View>
  );
});

/** A card seen from too far to read. */
export const CardOutline = memo(function CardOutlineView({
  beat,
  isSelected,
  isDragged,
}: Props): ReactElement {
  const backgroundColor = beat.color;
  return (
    <View
      testID="beat-card"
      style={[
        styles.card,
        getFrame(beat),
        { backgroundColor },
        beat.kind === 'scene' && !isSelected && styles.muted,
        isDragged && styles.faded,
      ]}
    />
  );
});

export function DraggedCard({ beat, position }: DraggedProps): ReactElement {
  const labels = useCardLabels(beat);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x },
      { translateY: position.get().y },
    ],
  }));

  return (
    <Animated.View
      testID="dragged-card"
      aria-hidden
      style={[
        styles.card,
        styles.lifted,
        { height: getCardHeight(beat) },
        positionStyle,
      ]}
    >
      <CardFace beat={beat} labels={labels} isFixedSize />
      <SelectionRing />
    </Animated.View>
  );
}

const RING_OFFSET = 4;

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    borderRadius: cornerRadius.md,
  },
  muted: { opacity: 0.55 },
  faded: { opacity: 0.3 },
  lifted: {
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
    // In the preview this makes a compositing layer, as a native view already is.
    backfaceVisibility: 'hidden',
  },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: cornerRadius.md + RING_OFFSET,
  },
});
