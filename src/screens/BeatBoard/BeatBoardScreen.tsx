import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoardRepository } from '../../beats/BeatsProvider';
import { Screen, Spinner } from '../../components/ui';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentGate } from '../../storage/DocumentGate';
import { ReadFailure } from '../../storage/ReadFailure';
import type { ScriptDocument } from '../../storage/types';
import { useFountainDocument } from '../../tools/useFountainDocument';
import { BeatBoard } from './BeatBoard';
import { BoardSessionProvider } from './BoardSession';

interface Props {
  document: ScriptDocument;
}

function BoardLoader({ document }: Props): ReactElement {
  const { t } = useTranslation('beats');
  const boards = useBoardRepository();
  const script = useFountainDocument(document);
  const [state, reload] = useAsyncValue(
    useCallback(() => boards.openBoard(document.scriptId), [boards, document]),
  );

  if (state.status === 'ready' && script) {
    return (
      <BoardSessionProvider
        board={state.value}
        document={document}
        script={script}
      >
        <BeatBoard />
      </BoardSessionProvider>
    );
  }
  return (
    <Screen title={t('title')}>
      {state.status === 'failed' ? (
        <ReadFailure onRetry={reload} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

export function BeatBoardScreen({
  route,
}: ScreenProps<'BeatBoard'>): ReactElement {
  return (
    <DocumentGate scriptId={route.params.scriptId}>
      {document => <BoardLoader document={document} />}
    </DocumentGate>
  );
}
