import { useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import type { Beat } from '../../../beats/beat';
import type { Board } from '../../../beats/Board';
import { getCardRect, groupIntoColumns } from '../../../beats/cardLayout';
import {
  clampValue,
  fitViewport,
  getBounds,
  MAX_SCALE,
  type Point,
  type Rect,
  revealRect,
  type Size,
  toBoardRect,
  type Viewport,
} from '../../../beats/geometry';
import { space } from '../../../theme';

/** The strip above the bottom inset that the floating buttons cover. */
export const CONTROLS_HEIGHT = 88;
/** A pan reaches React once per this many points, a zoom once per percent. */
export const PUBLISH_DISTANCE = 160;
const MARGIN = space.lg;

interface CameraState {
  /** Its offsets trail the shared values by up to `PUBLISH_DISTANCE`. */
  viewport: Viewport;
  size: Size;
}

/** The viewport, as shared values for the UI thread and as React state. */
export interface Camera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  store: StoreApi<CameraState>;
  setSize(size: Size): void;
  /** Stores the viewport at which a movement ended. */
  saveViewport(viewport: Viewport): void;
  /** Returns the part of the board that is in view and clear of the buttons. */
  getVisibleRect(): Rect;
  fitContent(): void;
  revealBeat(id: string): void;
  showBeatAtOrigin(beat: Beat): void;
}

/** The default zoom follows the system's text size. */
function createDefaultViewport(origin: Point): Viewport {
  const scale = clampValue(PixelRatio.getFontScale(), 1, MAX_SCALE);
  return { x: MARGIN - origin.x * scale, y: MARGIN - origin.y * scale, scale };
}

function getInitialViewport(board: Board): Viewport {
  const firstBeat = groupIntoColumns(board.listBeats())[0]?.[0];
  return (
    board.getViewport() ?? createDefaultViewport(firstBeat ?? { x: 0, y: 0 })
  );
}

export function useCamera(board: Board): Camera {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [initialViewport] = useState(() => getInitialViewport(board));
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const scale = useSharedValue(initialViewport.scale);
  const [store] = useState(() =>
    createStore<CameraState>(() => ({
      viewport: initialViewport,
      size: { width: 0, height: 0 },
    })),
  );

  const [publishViewport] = useState(
    () => (viewport: Viewport) => store.setState({ viewport }),
  );
  useAnimatedReaction(
    () =>
      [
        Math.round(x.get() / PUBLISH_DISTANCE),
        Math.round(y.get() / PUBLISH_DISTANCE),
        Math.round(scale.get() * 100),
      ].join(),
    (step, previousStep) => {
      if (step !== previousStep) {
        const viewport = { x: x.get(), y: y.get(), scale: scale.get() };
        scheduleOnRN(publishViewport, viewport);
      }
    },
  );

  return useMemo(() => {
    function animateTo(viewport: Viewport): void {
      board.setViewport(viewport);
      x.set(withTiming(viewport.x));
      y.set(withTiming(viewport.y));
      scale.set(withTiming(viewport.scale));
    }

    function getViewport(): Viewport {
      return { x: x.get(), y: y.get(), scale: scale.get() };
    }

    function getClearArea(): Rect {
      const { width, height } = store.getState().size;
      return {
        x: MARGIN,
        y: MARGIN,
        width: width - 2 * MARGIN,
        height: height - MARGIN - CONTROLS_HEIGHT - bottomInset,
      };
    }

    return {
      x,
      y,
      scale,
      store,
      saveViewport: viewport => board.setViewport(viewport),
      setSize: ({ width, height }) =>
        store.setState({ size: { width, height } }),
      getVisibleRect: () => toBoardRect(getViewport(), getClearArea()),
      fitContent() {
        const rects = board.listBeats().map(getCardRect);
        if (rects.length > 0) {
          animateTo(fitViewport(getBounds(rects), getClearArea()));
        }
      },
      revealBeat(id) {
        const beat = board.listBeats().find(other => other.id === id);
        if (beat) {
          const rect = getCardRect(beat);
          animateTo(revealRect(getViewport(), rect, getClearArea()));
        }
      },
      showBeatAtOrigin: beat => animateTo(createDefaultViewport(beat)),
    };
  }, [board, bottomInset, scale, store, x, y]);
}
