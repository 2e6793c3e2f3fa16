import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../hooks/createRequiredContext';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. The function's identity is stable. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export const [ToastContext, useToastStore] =
  createRequiredContext<StoreApi<ToastState>>('ToastProvider');

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() =>
    createStore<ToastState>(set => ({
      toast: null,
      showToast: toast => set({ toast }),
      hideToast: () => set({ toast: null }),
    })),
  );
  const { toast, hideToast } = useStore(store);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(
      hideToast,
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useShowToast(): ToastState['showToast'] {
  return useToastStore().getState().showToast;
}
