import type { Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';

interface ViewportOptions {
  isTyping(): boolean;
  onScroll(offset: number): void;
}

const SCROLL_REPORT_DELAY_MS = 100;

/** A line scrolled to the start sits below the margin that `appearance` sets. */
function getFirstVisibleOffset(view: EditorView): number {
  const top = view.scrollDOM.getBoundingClientRect().top - view.documentTop;
  return view.lineBlockAtHeight(top + view.defaultLineHeight * 1.25).from;
}

/** Reports the first visible line, and keeps the caret above the keyboard. */
export function trackViewport({
  isTyping,
  onScroll,
}: ViewportOptions): Extension {
  return ViewPlugin.define(view => {
    let timer: ReturnType<typeof setTimeout> | null = null;
    let previousHeight = window.innerHeight;

    function scheduleReport(): void {
      timer ??= setTimeout(() => {
        timer = null;
        onScroll(getFirstVisibleOffset(view));
      }, SCROLL_REPORT_DELAY_MS);
    }

    function revealCaret(): void {
      const { head } = view.state.selection.main;
      const top = view.coordsAtPos(head)?.top ?? -1;
      const wasVisibleBeforeShrinking =
        top < previousHeight && window.innerHeight < previousHeight && top >= 0;
      previousHeight = window.innerHeight;
      if (isTyping() || wasVisibleBeforeShrinking) {
        view.dispatch({ effects: EditorView.scrollIntoView(head) });
      }
    }

    view.scrollDOM.addEventListener('scroll', scheduleReport);
    window.addEventListener('resize', revealCaret);
    return {
      destroy() {
        clearTimeout(timer ?? undefined);
        window.removeEventListener('resize', revealCaret);
      },
    };
  });
}
