import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Beat } from '../../beats/beat';
import type { Board } from '../../beats/Board';
import { HeadingIndex } from '../../beats/HeadingIndex';
import { type FountainDocument, getOutline } from '../../fountain';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { type PageMap, usePageMap } from '../../pages/usePageMap';
import type { ScriptDocument } from '../../storage/types';
import { type Camera, useCamera } from './canvas/useCamera';

export type SheetName = 'menu' | 'form' | 'link' | 'append' | 'move';

export interface SheetRequest {
  /** Differs for each request, so that a sheet starts with fresh state. */
  key: number;
  name: SheetName;
  /** The card as it was when the sheet opened; null for a new card. */
  beat: Beat | null;
}

interface InteractionState {
  selectedId: string | null;
  sheet: SheetRequest | null;
  selectBeat(id: string | null): void;
  openSheet(name: SheetName, beat: Beat | null): void;
}

interface Props {
  board: Board;
  document: ScriptDocument;
  script: FountainDocument;
}

/** What the parts of one open Beat Board share. */
interface BoardSession extends Props {
  headings: HeadingIndex;
  pageMap: PageMap | null;
  camera: Camera;
  interaction: StoreApi<InteractionState>;
}

const [SessionContext, useBoardSession] = createRequiredContext<BoardSession>(
  'BoardSessionProvider',
);

export { useBoardSession };

export function useBeats(): readonly Beat[] {
  return useStore(useBoardSession().board.store, state => state.beats);
}

function createInteractionStore(): StoreApi<InteractionState> {
  return createStore<InteractionState>(set => ({
    selectedId: null,
    sheet: null,
    selectBeat: selectedId => set({ selectedId }),
    openSheet: (name, beat) =>
      set(({ sheet }) => ({
        selectedId: beat?.id ?? null,
        sheet: { key: (sheet?.key ?? 0) + 1, name, beat },
      })),
  }));
}

export function BoardSessionProvider({
  board,
  document,
  script,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const [interaction] = useState(createInteractionStore);
  const camera = useCamera(board);
  const pageMap = usePageMap(document);
  const headings = useMemo(
    () => new HeadingIndex(getOutline(script)),
    [script],
  );
  const session = useMemo(
    () => ({ board, document, script, headings, pageMap, camera, interaction }),
    [board, document, script, headings, pageMap, camera, interaction],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}
