import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Spinner, StateMessage } from '../components/ui';
import {
  useScript,
  useScriptDocument,
  type ScriptDocumentState,
} from './hooks';
import { ReadFailure } from './ReadFailure';
import { RecoveryPanel } from './RecoveryPanel';
import type { ScriptDocument } from './types';

interface Props {
  scriptId: string;
  /** Renders the whole screen, title bar included. */
  children(document: ScriptDocument): ReactNode;
}

interface UnavailableProps {
  scriptId: string;
  state: Exclude<ScriptDocumentState, { status: 'ready' }>;
}

function UnavailableScript({
  scriptId,
  state,
}: UnavailableProps): ReactElement {
  const { t } = useTranslation('storage');
  const navigation = useNavigation();
  const script = useScript(scriptId);

  return (
    <Screen title={script?.title ?? ''}>
      {state.status === 'loading' && <Spinner />}
      {state.status === 'failed' && <ReadFailure onRetry={state.reload} />}
      {state.status === 'damaged' && (
        <RecoveryPanel scriptId={scriptId} onRecovered={state.reload} />
      )}
      {state.status === 'missing' && (
        <StateMessage
          icon={FileX}
          tone="warning"
          title={t('missing.title')}
          message={t('missing.message')}
        >
          <Button
            label={t('missing.action')}
            onPress={() =>
              navigation.navigate('Library', undefined, { pop: true })
            }
          />
        </StateMessage>
      )}
    </Screen>
  );
}

/** Opens a script, and shows a loading, error or recovery screen until then. */
export function DocumentGate({ scriptId, children }: Props): ReactNode {
  const state = useScriptDocument(scriptId);
  return state.status === 'ready' ? (
    children(state.document)
  ) : (
    <UnavailableScript scriptId={scriptId} state={state} />
  );
}
