import { useTranslation } from 'react-i18next';
import { useEditor } from '../../../editor/EditorContext';
import { getTranscriptInsertion } from '../../../memos/transcriptInsertion';
import type { ScriptDocument } from '../../../storage/types';
import { useApplyCommand } from '../../../tools/useApplyCommand';
import { useShowUndoToast } from '../../../tools/useShowUndoToast';

export function useInsertTranscript(
  document: ScriptDocument,
): (transcript: string) => void {
  const { t } = useTranslation('memos');
  const editor = useEditor();
  const applyCommand = useApplyCommand(document);
  const showUndoToast = useShowUndoToast(document);

  return transcript => {
    const { changes, caretOffset } = getTranscriptInsertion(
      document.getText(),
      editor.getSelection().to,
      transcript,
    );
    if (applyCommand(changes)) {
      editor.setCaret(caretOffset);
      showUndoToast(t('toast.inserted'));
    }
  };
}
