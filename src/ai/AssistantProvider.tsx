import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApi, useRefreshProfile } from '../account/hooks';
import { NetworkError, getErrorCode } from '../api/errors';
import { useShowToast } from '../components/toast';
import { useEditor } from '../editor/EditorContext';
import { createRequiredContext } from '../hooks/createRequiredContext';
import type { ScriptDocument } from '../storage/types';
import { Assistant, type AssistantState } from './Assistant';
import { streamGeneration } from './streamGeneration';

const EXPLAINED_ERROR_CODES = [
  'fair_use_exceeded',
  'model_busy',
  'model_timeout',
  'model_failed',
  'session_expired',
] as const;

function getErrorKey(
  error: unknown,
): (typeof EXPLAINED_ERROR_CODES)[number] | 'network' | 'unknown' {
  if (error instanceof NetworkError) {
    return 'network';
  }
  return (
    EXPLAINED_ERROR_CODES.find(code => code === getErrorCode(error)) ??
    'unknown'
  );
}

export const [AssistantContext, useAssistant] =
  createRequiredContext<Assistant>('AssistantProvider');

export function useAssistantState<Value>(
  selector: (state: AssistantState) => Value,
): Value {
  return useStore(useAssistant().store, selector);
}

interface Props {
  document: ScriptDocument;
}

export function AssistantProvider({
  document,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation('ai');
  const api = useApi();
  const editor = useEditor();
  const showToast = useShowToast();
  const refreshProfile = useRefreshProfile();

  const assistant = useMemo(
    () =>
      new Assistant({
        editor,
        document,
        streamText: (request, options) =>
          streamGeneration(api, request, options),
        onError: error =>
          showToast({
            tone: 'error',
            message: t(`errors.${getErrorKey(error)}`),
          }),
        onSettled: refreshProfile,
      }),
    [api, document, editor, refreshProfile, showToast, t],
  );
  useEffect(() => assistant.connect(), [assistant]);

  return <AssistantContext value={assistant}>{children}</AssistantContext>;
}
