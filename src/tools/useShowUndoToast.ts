import { useTranslation } from 'react-i18next';
import { useToastStore, type Toast } from '../components/toast/ToastProvider';
import { useEditor } from '../editor/EditorContext';
import type { ScriptDocument } from '../storage/types';

/**
 * Returns a function that confirms a command and offers to undo it. The next
 * edit hides the toast, because Undo would then revert that edit instead.
 */
export function useShowUndoToast(
  document: ScriptDocument,
): (message: string) => void {
  const { t } = useTranslation();
  const editor = useEditor();
  const toastStore = useToastStore();

  return message => {
    const toast: Toast = {
      message,
      tone: 'success',
      action: { label: t('undo'), onPress: () => editor.undo() },
    };
    toastStore.getState().showToast(toast);
    const unsubscribe = document.subscribe(() => {
      unsubscribe();
      if (toastStore.getState().toast === toast) {
        toastStore.getState().hideToast();
      }
    });
  };
}
