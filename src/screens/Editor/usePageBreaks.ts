import { useEffect } from 'react';
import { useEditor, useEditorState } from '../../editor/EditorContext';
import type { PageMap } from '../../pages/PageMap';
import { usePageMap } from '../../pages/usePageMap';
import type { ScriptDocument } from '../../storage/types';

/** Draws the script's page breaks in the editor, and returns their map. */
export function usePageBreaks(document: ScriptDocument): PageMap | null {
  const editor = useEditor();
  const loadCount = useEditorState(state => state.loadCount);
  const pageMap = usePageMap(document);

  useEffect(() => {
    if (pageMap !== null && loadCount > 0) {
      editor.setPageBreaks(pageMap.breaks);
    }
  }, [editor, loadCount, pageMap]);

  return pageMap;
}
