import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ToastView } from '../toast/ToastView';
import { OverlayWindowContext, type OverlayQueue } from './overlayWindow';

/** iOS presents one modal per window and drops a second one, so sibling overlays take turns. */
export function useOverlayQueue(): OverlayQueue {
  const [ids, setIds] = useState<string[]>([]);
  const actions = useMemo(
    () => ({
      enqueue: (id: string) =>
        setIds(current => (current.includes(id) ? current : [...current, id])),
      remove: (id: string) =>
        setIds(current =>
          current.includes(id)
            ? current.filter(other => other !== id)
            : current,
        ),
    }),
    [],
  );
  const presentedId = ids.at(0);
  return useMemo(() => ({ ...actions, presentedId }), [actions, presentedId]);
}

interface WindowProps extends PropsWithChildren {
  queue: OverlayQueue;
  isOpen: boolean;
  canShowKeyboard: boolean;
}

/** Wraps the content of one native window. Toasts show in the top window. */
export function WindowContent({
  queue,
  isOpen,
  canShowKeyboard,
  children,
}: WindowProps): ReactElement {
  const overlayWindow = useMemo(
    () => ({ ...queue, isOpen, canShowKeyboard }),
    [queue, isOpen, canShowKeyboard],
  );

  return (
    <OverlayWindowContext value={overlayWindow}>
      {children}
      {queue.presentedId === undefined && <ToastView />}
    </OverlayWindowContext>
  );
}

/** Wraps the content of the app's main window. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const queue = useOverlayQueue();
  return (
    <WindowContent queue={queue} isOpen canShowKeyboard>
      {children}
    </WindowContent>
  );
}
