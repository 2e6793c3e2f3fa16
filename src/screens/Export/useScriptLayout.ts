import { useCallback } from 'react';
import type { ExportOptions, ScriptSource } from '../../formats/types';
import { useFontLibrary } from '../../pages/PagesProvider';
import { layOutScript } from '../../pagination/layOutScript';
import type { ScriptLayout } from '../../pagination/types';
import { useLatestResult, type LatestResult } from './useLatestResult';

/** Returns the pages that a PDF with these options has. */
export function useScriptLayout(
  { title, text }: ScriptSource,
  { paperSize, includeTitlePage, includeSceneNumbers }: ExportOptions,
): LatestResult<ScriptLayout> {
  const fonts = useFontLibrary();
  return useLatestResult(
    useCallback(
      (signal: AbortSignal) => {
        const options = {
          paperSize,
          includeTitlePage,
          includeSceneNumbers,
          fallbackTitle: title,
        };
        return layOutScript(text, options, fonts, { signal });
      },
      [title, text, paperSize, includeTitlePage, includeSceneNumbers, fonts],
    ),
  );
}
