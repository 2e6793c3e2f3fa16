import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast';
import { useEditor } from '../editor/EditorContext';

/** Returns a function that confirms a command in the editor and offers to undo it. */
export function useShowUndoToast(): (message: string) => void {
  const { t } = useTranslation();
  const editor = useEditor();
  const showToast = useShowToast();

  return message =>
    showToast({
      message,
      tone: 'success',
      action: { label: t('undo'), onPress: () => editor.undo() },
    });
}
