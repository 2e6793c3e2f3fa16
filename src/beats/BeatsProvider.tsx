import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useApi } from '../account/hooks';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { useStorage } from '../storage/StorageProvider';
import { useSyncEngine, useSyncParticipant } from '../sync/hooks';
import { createBeatsApi } from './beatsApi';
import { BeatSync } from './BeatSync';
import { BoardRepository } from './BoardRepository';

export const [BoardsContext, useBoardRepository] =
  createRequiredContext<BoardRepository>('BeatsProvider');

export function BeatsProvider({ children }: PropsWithChildren): ReactElement {
  const storage = useStorage();
  const engine = useSyncEngine();
  const api = useApi();
  const [boards] = useState(
    () => new BoardRepository(storage, id => engine.notifyLocalChange(id)),
  );
  const [sync] = useState(
    () => new BeatSync(storage, boards, createBeatsApi(api)),
  );

  useEffect(() => storage.registerAttachment(boards), [storage, boards]);
  useEffect(() => sync.watchRemoteScripts(), [sync]);
  useSyncParticipant(sync);

  return <BoardsContext value={boards}>{children}</BoardsContext>;
}
