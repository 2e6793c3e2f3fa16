import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  readTitleValues,
  writeTitleValues,
  type FountainDocument,
  type TitleFieldName,
  type TitleValues,
} from '../../fountain';
import { usePlatform } from '../../platform';
import type { ScriptDocument } from '../../storage/types';
import { useApplyCommand } from '../../tools/useApplyCommand';

interface TitleForm {
  values: TitleValues;
  setValue(name: TitleFieldName, value: string): void;
}

/** Keys typed within this time of the first become one undo step. */
const WRITE_DELAY_MS = 1000;

/**
 * Writes typed values to the script after a short delay, and at once when the
 * app is backgrounded or the form closes.
 */
export function useTitleForm(
  document: ScriptDocument,
  parsed: FountainDocument,
): TitleForm {
  const { appState } = usePlatform();
  const applyCommand = useApplyCommand(document);
  // The script stores trimmed values, so an edited field shows its own text.
  const [typedValues, setTypedValues] = useState<Partial<TitleValues>>({});
  const pendingValuesRef = useRef<Partial<TitleValues>>({});
  const timerRef = useRef<ReturnType<typeof setTimeout> | null>(null);

  const parsedRef = useRef(parsed);

  useLayoutEffect(() => {
    parsedRef.current = parsed;
  }, [parsed]);

  const writePendingValues = useCallback(() => {
    if (timerRef.current !== null) {
      clearTimeout(timerRef.current);
      timerRef.current = null;
    }
    const changes = writeTitleValues(
      parsedRef.current,
      pendingValuesRef.current,
    );
    if (changes.empty || applyCommand(changes)) {
      pendingValuesRef.current = {};
    }
  }, [applyCommand]);

  useEffect(() => {
    const unsubscribe = appState.subscribe(() => {
      writePendingValues();
      document.flush().catch(console.error);
    });
    return () => {
      unsubscribe();
      writePendingValues();
    };
  }, [appState, document, writePendingValues]);

  function setValue(name: TitleFieldName, value: string): void {
    setTypedValues(current => ({ ...current, [name]: value }));
    pendingValuesRef.current[name] = value;
    timerRef.current ??= setTimeout(writePendingValues, WRITE_DELAY_MS);
  }

  return { values: { ...readTitleValues(parsed), ...typedValues }, setValue };
}
