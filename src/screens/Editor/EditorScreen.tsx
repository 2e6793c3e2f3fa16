import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentGate } from '../../storage/DocumentGate';
import { useRememberOpenScript } from '../../storage/hooks';
import { ScriptEditor } from './ScriptEditor';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { scriptId } = route.params;
  useRememberOpenScript(scriptId);

  return (
    <DocumentGate key={scriptId} scriptId={scriptId}>
      {document => <ScriptEditor document={document} />}
    </DocumentGate>
  );
}
