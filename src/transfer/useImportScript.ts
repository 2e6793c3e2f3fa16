import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast';
import { ImportError } from '../formats/ImportError';
import { importScript, MAX_IMPORT_MEGABYTES } from '../formats/importScript';
import { usePlatform } from '../platform';
import { ScriptTooLongError } from '../storage/errors';
import { fitTitle } from '../storage/limits';
import { useStorage } from '../storage/StorageProvider';
import { useExclusiveTask } from './useExclusiveTask';

interface ScriptImport {
  /**
   * Opens the system picker and adds the file as a new script. Resolves with
   * its id, or with null after a cancellation or an error, which it shows.
   */
  importScript(): Promise<string | null>;
  isImporting: boolean;
}

export function useImportScript(): ScriptImport {
  const { t } = useTranslation('transfer');
  const { picker } = usePlatform();
  const storage = useStorage();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();

  function describeError(error: unknown, name: string): string {
    if (error instanceof ImportError) {
      return t(`importErrors.${error.code}`, {
        name,
        lineNumber: error.lineNumber ?? 1,
        maxMegabytes: MAX_IMPORT_MEGABYTES,
      });
    }
    if (error instanceof ScriptTooLongError) {
      return t('importErrors.scriptTooLong', { name });
    }
    console.warn('Reading the picked file failed.', error);
    return t('importErrors.unreadable');
  }

  async function importPickedFile(): Promise<string | null> {
    let fileName = '';
    try {
      const file = await picker.pickFile();
      if (!file) {
        return null;
      }
      fileName = file.name;
      const source = await importScript(file);
      const title = fitTitle(source.title) || t('untitled');
      return storage.createScript({ title, text: source.text }).id;
    } catch (error) {
      showToast({ tone: 'error', message: describeError(error, fileName) });
      return null;
    }
  }

  return {
    importScript: () => runTask(importPickedFile),
    isImporting: isRunning,
  };
}
