import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getCardRect, roundPosition } from '../../../beats/cardLayout';
import {
  expandRect,
  isOverlapping,
  type Point,
  toBoardRect,
} from '../../../beats/geometry';
import { useBeats, useBoardSession } from '../BoardSession';
import { CanvasCard, CardOutline, DraggedCard } from './CanvasCard';
import { DotGrid } from './DotGrid';
import { SelectionActions } from './SelectionActions';
import { PUBLISH_DISTANCE } from './useCamera';
import { type CanvasListeners, useCanvasGesture } from './useCanvasGesture';

/** Cards this far outside the canvas are mounted, ready for a pan. */
const OVERSCAN = 2 * PUBLISH_DISTANCE;
/** Below this scale text is illegible, and cards are drawn without it. */
const MIN_TEXT_SCALE = 0.3;

export function Canvas(): ReactElement {
  const { board, camera, interaction } = useBoardSession();
  const beats = useBeats();
  const { viewport, size } = useStore(camera.store);
  const selectedId = useStore(interaction, state => state.selectedId);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const dragPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const rects = useMemo(() => beats.map(getCardRect), [beats]);

  const listeners = useMemo((): CanvasListeners => {
    const { selectBeat, openSheet } = interaction.getState();
    return {
      onTap: selectBeat,
      onLongPress(id) {
        const beat = board.listBeats().find(other => other.id === id);
        if (beat) {
          openSheet('menu', beat);
        }
      },
      onDragStart(id) {
        selectBeat(null);
        setDraggedId(id);
      },
      onDragEnd(id, position) {
        if (position) {
          board.moveBeats([{ id, ...roundPosition(position) }]);
        }
        setDraggedId(null);
      },
    };
  }, [board, interaction]);
  const gesture = useCanvasGesture(camera, rects, dragPosition, listeners);

  const { x, y, scale } = camera;
  const boardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
    ],
  }));

  const mountedRect = toBoardRect(
    viewport,
    expandRect({ x: 0, y: 0, ...size }, OVERSCAN),
  );
  const CardComponent =
    viewport.scale < MIN_TEXT_SCALE ? CardOutline : CanvasCard;
  const selectedBeat = beats.find(beat => beat.id === selectedId);
  const draggedBeat = beats.find(beat => beat.id === draggedId);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="beat-canvas" collapsable={false} style={styles.canvas}>
          <DotGrid camera={camera} size={size} />
          <Animated.View style={[styles.board, boardStyle]}>
            {beats
              .filter((_, index) => isOverlapping(rects[index], mountedRect))
              .map(beat => (
                <CardComponent
                  key={beat.id}
                  beat={beat}
                  isSelected={beat === selectedBeat}
                  isDragged={beat === draggedBeat}
                />
              ))}
          </Animated.View>
          {draggedBeat && (
            <Animated.View style={[styles.board, boardStyle]}>
              <DraggedCard beat={draggedBeat} position={dragPosition} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {selectedBeat && (
        <SelectionActions key={selectedBeat.id} beat={selectedBeat} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  board: { position: 'absolute', inset: 0, transformOrigin: 'top left' },
});
