import type { ChangeSet } from '@codemirror/state';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast';
import { ScriptTooLongError } from '../storage/errors';
import type { ScriptDocument } from '../storage/types';

/**
 * Returns a function that applies `changes` as one undo step. Past the length
 * limit, that function shows a toast and returns false.
 */
export function useApplyCommand(
  document: ScriptDocument,
): (changes: ChangeSet) => boolean {
  const { t } = useTranslation('tools');
  const showToast = useShowToast();

  return useCallback(
    changes => {
      try {
        document.applyChanges(changes, 'command');
        return true;
      } catch (error) {
        if (!(error instanceof ScriptTooLongError)) {
          throw error;
        }
        showToast({ message: t('tooLong'), tone: 'error' });
        return false;
      }
    },
    [document, showToast, t],
  );
}
