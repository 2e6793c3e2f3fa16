import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast';
import type { ScriptSource } from '../formats/types';
import { writeArchive } from '../formats/writeArchive';
import { usePlatform } from '../platform';
import { DamagedDataError } from '../storage/errors';
import { useStorage } from '../storage/StorageProvider';
import { shareFile } from './shareFile';
import { useExclusiveTask } from './useExclusiveTask';

interface LibraryExport {
  /**
   * Shares every script, recently deleted ones too, as a zip of Fountain files.
   * Resolves with whether the share sheet opened, and shows its own errors.
   */
  exportAllScripts(): Promise<boolean>;
  isExporting: boolean;
}

interface LibraryContent {
  sources: ScriptSource[];
  damagedTitles: string[];
}

export function useExportAllScripts(): LibraryExport {
  const { t } = useTranslation('transfer');
  const platform = usePlatform();
  const storage = useStorage();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();

  async function readLibrary(): Promise<LibraryContent> {
    const content: LibraryContent = { sources: [], damagedTitles: [] };
    for (const { id, title, deletedAt } of storage.listScripts()) {
      try {
        content.sources.push({
          title:
            deletedAt === null ? title : t('exportAll.deletedTitle', { title }),
          text: (await storage.readText(id)).toString(),
        });
      } catch (error) {
        if (!(error instanceof DamagedDataError)) {
          throw error;
        }
        content.damagedTitles.push(title);
      }
    }
    return content;
  }

  async function shareLibrary(): Promise<boolean> {
    const { sources, damagedTitles } = await readLibrary();
    if (sources.length > 0) {
      const archive = await writeArchive(t('exportAll.archiveTitle'), sources);
      await shareFile(platform, archive);
    }
    if (damagedTitles.length > 0) {
      const message = t('exportAll.incomplete', {
        count: damagedTitles.length,
        titles: damagedTitles.join(', '),
      });
      showToast({ tone: 'error', message });
    } else if (sources.length === 0) {
      showToast({ message: t('exportAll.empty') });
    }
    return sources.length > 0;
  }

  async function exportAllScripts(): Promise<boolean> {
    try {
      return (await runTask(shareLibrary)) ?? false;
    } catch (error) {
      console.warn('Exporting all scripts failed.', error);
      showToast({ tone: 'error', message: t('exportAll.failed') });
      return false;
    }
  }

  return { exportAllScripts, isExporting: isRunning };
}
