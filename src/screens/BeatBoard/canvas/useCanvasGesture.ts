import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CardRect } from '../../../beats/cardLayout';
import {
  findTopRect,
  type Point,
  toBoardPoint,
  type Viewport,
  zoomViewport,
} from '../../../beats/geometry';
import type { Camera } from './useCamera';

const TAP_SLOP = 8;
const LONG_PRESS_DURATION_MS = 450;

/** Called on the JavaScript thread, never once per frame. */
export interface CanvasListeners {
  onTap(id: string | null): void;
  onLongPress(id: string): void;
  onDragStart(id: string): void;
  /** `position` is null when the drag was cancelled. */
  onDragEnd(id: string, position: Point | null): void;
}

/** The card under the finger, and the finger's offset from its corner. */
interface Grab extends Point {
  id: string;
  isDragging: boolean;
}

/**
 * One gesture tree serves the whole canvas and finds cards by their `rects`,
 * so a frame costs the same for any number of cards. Every callback of a
 * gesture is a worklet.
 */
export function useCanvasGesture(
  camera: Camera,
  rects: CardRect[],
  dragPosition: SharedValue<Point>,
  listeners: CanvasListeners,
): ComposedGesture {
  const sharedRects = useSharedValue(rects);
  const grab = useSharedValue<Grab | null>(null);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);

  useEffect(() => sharedRects.set(rects), [sharedRects, rects]);

  return useMemo(() => {
    const { x, y, scale, saveViewport } = camera;
    const { onTap, onLongPress, onDragStart, onDragEnd } = listeners;

    function getViewport(): Viewport {
      'worklet';
      return { x: x.get(), y: y.get(), scale: scale.get() };
    }

    function findCard(point: Point): CardRect | null {
      'worklet';
      return findTopRect(sharedRects.get(), toBoardPoint(getViewport(), point));
    }

    function reportViewport(): void {
      'worklet';
      scheduleOnRN(saveViewport, getViewport());
    }

    function moveGrabbedCard(offset: Point, point: Point): void {
      'worklet';
      const finger = toBoardPoint(getViewport(), point);
      dragPosition.set({ x: finger.x - offset.x, y: finger.y - offset.y });
    }

    function releaseCard(position: Point | null): void {
      'worklet';
      const grabbed = grab.get();
      grab.set(null);
      if (grabbed?.isDragging) {
        scheduleOnRN(onDragEnd, grabbed.id, position);
      }
    }

    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(event => {
        cancelAnimation(x);
        cancelAnimation(y);
        cancelAnimation(scale);
        hasPinched.set(false);
        const card = findCard(event);
        const finger = toBoardPoint(getViewport(), event);
        grab.set(
          card && {
            id: card.id,
            x: finger.x - card.x,
            y: finger.y - card.y,
            isDragging: false,
          },
        );
      })
      .onChange(event => {
        if (event.numberOfPointers > 1) {
          releaseCard(null);
        }
        const grabbed = grab.get();
        if (!grabbed) {
          x.set(x.get() + event.changeX);
          y.set(y.get() + event.changeY);
          return;
        }
        moveGrabbedCard(grabbed, event);
        if (!grabbed.isDragging) {
          grab.set({ ...grabbed, isDragging: true });
          scheduleOnRN(onDragStart, grabbed.id);
        }
      })
      .onEnd((event, isCompleted) => {
        if (grab.get()) {
          releaseCard(isCompleted ? dragPosition.get() : null);
          return;
        }
        reportViewport();
        if (isCompleted && !hasPinched.get()) {
          x.set(withDecay({ velocity: event.velocityX }, reportViewport));
          y.set(withDecay({ velocity: event.velocityY }, reportViewport));
        }
      });

    const pinch = Gesture.Pinch()
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) {
          focus.set({
            x: (first.x + second.x) / 2,
            y: (first.y + second.y) / 2,
          });
        }
      })
      .onStart(() => {
        hasPinched.set(true);
        releaseCard(null);
      })
      .onChange(({ scaleChange }) => {
        const viewport = zoomViewport(getViewport(), focus.get(), scaleChange);
        x.set(viewport.x);
        y.set(viewport.y);
        scale.set(viewport.scale);
      })
      .onEnd(reportViewport);

    const longPress = Gesture.LongPress()
      .minDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(TAP_SLOP)
      // A finger that rests on the empty canvas can still go on to pan or pinch.
      .onTouchesDown(({ allTouches, numberOfTouches }, manager) => {
        if (numberOfTouches > 1 || !findCard(allTouches[0])) {
          manager.fail();
        }
      })
      .onStart(event => {
        const card = findCard(event);
        if (card) {
          scheduleOnRN(onLongPress, card.id);
        }
      });

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .onStart(event => scheduleOnRN(onTap, findCard(event)?.id ?? null));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
  }, [camera, dragPosition, focus, grab, hasPinched, listeners, sharedRects]);
}
