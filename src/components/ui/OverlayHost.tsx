import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { ToastView } from '../toast/ToastView';

interface OverlayQueue {
  /** The overlay that is presented, including while it animates out. */
  presentedId: string | undefined;
  enqueue(id: string): void;
  remove(id: string): void;
}

export const [OverlayQueueContext, useOverlayQueue] =
  createRequiredContext<OverlayQueue>('OverlayHost');

/**
 * Wraps the content of one native window. iOS presents one modal per window and
 * drops a second one, so sibling overlays take turns. Toasts show in the top window.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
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
  const queue = useMemo(
    () => ({ ...actions, presentedId }),
    [actions, presentedId],
  );

  return (
    <OverlayQueueContext value={queue}>
      {children}
      {presentedId === undefined && <ToastView />}
    </OverlayQueueContext>
  );
}
