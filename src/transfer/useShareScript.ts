import { useEffect, useRef, useState } from 'react';
import { exportScript } from '../formats/exportScript';
import type { ExportOptions, ScriptSource } from '../formats/types';
import { useFontLibrary } from '../pages/PagesProvider';
import { usePlatform } from '../platform';
import { shareFile } from './shareFile';

export type ShareState =
  | { status: 'idle' | 'sharing' | 'failed' }
  | { status: 'exporting'; fraction: number };

interface ScriptSharing {
  state: ShareState;
  /** Exports the script, then opens the share sheet. Never rejects. */
  shareScript(source: ScriptSource, options: ExportOptions): Promise<void>;
  cancelExport(): void;
}

/** Progress is rounded to this many steps, to limit renders during an export. */
const PROGRESS_STEP_COUNT = 25;

/** Unmounting cancels the export, so that no sheet opens over another screen. */
export function useShareScript(): ScriptSharing {
  const platform = usePlatform();
  const fonts = useFontLibrary();
  const [status, setStatus] = useState<ShareState['status']>('idle');
  const [fraction, setFraction] = useState(0);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function reportProgress(value: number): void {
    setFraction(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  function finishExport(finalStatus: 'idle' | 'failed'): void {
    activeController.current = null;
    setStatus(finalStatus);
  }

  async function shareScript(
    source: ScriptSource,
    options: ExportOptions,
  ): Promise<void> {
    if (activeController.current) {
      return;
    }
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    setStatus('exporting');
    setFraction(0);
    try {
      const task = { signal, onProgress: reportProgress };
      const file = await exportScript(source, options, fonts, task);
      if (!signal.aborted) {
        setStatus('sharing');
        await shareFile(platform, file);
        finishExport('idle');
      }
    } catch (error) {
      if (!signal.aborted) {
        console.warn(`Exporting as ${options.format} failed.`, error);
        finishExport('failed');
      }
    }
  }

  function cancelExport(): void {
    activeController.current?.abort();
    finishExport('idle');
  }

  return {
    state: status === 'exporting' ? { status, fraction } : { status },
    shareScript,
    cancelExport,
  };
}
