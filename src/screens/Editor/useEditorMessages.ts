import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/toast';
import type { EditorHandle } from '../../editor/types';

const MESSAGE_TONES = [
  ['lengthLimitReached', 'error'],
  ['speechRequired', 'info'],
  ['sceneRequired', 'info'],
  ['elementUnavailable', 'info'],
] as const;

/** Tells the writer why the page refused an edit. */
export function useEditorMessages(editor: EditorHandle): void {
  const { t } = useTranslation('editor');
  const showToast = useShowToast();

  useEffect(() => {
    const subscriptions = MESSAGE_TONES.map(([event, tone]) =>
      editor.subscribeToEvent(event, () =>
        showToast({ message: t(`events.${event}`), tone }),
      ),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [editor, showToast, t]);
}
