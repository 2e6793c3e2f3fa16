import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components/toast';
import { useEditor } from '../../../editor/EditorContext';
import {
  moveScene,
  type FountainDocument,
  type OutlineItem,
} from '../../../fountain';
import type { ScriptDocument } from '../../../storage/types';
import { useApplyCommand } from '../../../tools/useApplyCommand';
import { useShowUndoToast } from '../../../tools/useShowUndoToast';

/** Returns a function that moves `scene` to the position of `target`, with the caret. */
export function useMoveScene(
  document: ScriptDocument,
  parsed: FountainDocument,
  outline: readonly OutlineItem[],
): (scene: OutlineItem, target: OutlineItem) => void {
  const { t } = useTranslation('tools');
  const editor = useEditor();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast(document);
  const applyCommand = useApplyCommand(document);

  return (scene, target) => {
    const move = moveScene(
      parsed,
      outline,
      outline.indexOf(scene),
      outline.indexOf(target),
    );
    if (!move) {
      showToast({ message: t('navigator.moveBlocked'), tone: 'error' });
    } else if (applyCommand(move.changes)) {
      editor.scrollToOffset(move.offset);
      showUndoToast(t('navigator.moved'));
    }
  };
}
