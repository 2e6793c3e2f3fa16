import { createRequiredContext } from '../../hooks/createRequiredContext';

export interface OverlayQueue {
  /** The overlay that is presented, including while it animates out. */
  presentedId: string | undefined;
  enqueue(id: string): void;
  remove(id: string): void;
}

/** The native window that a component is in: the main one, or an overlay's. */
interface OverlayWindow extends OverlayQueue {
  /** `false` once the window must close. The overlays inside it close first. */
  isOpen: boolean;
  /** Android ignores a request for the keyboard until the window has the focus. */
  canShowKeyboard: boolean;
}

export const [OverlayWindowContext, useOverlayWindow] =
  createRequiredContext<OverlayWindow>('OverlayHost');
