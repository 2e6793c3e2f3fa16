import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { usePlatform } from '../platform';
import { openSettingsStore, type Settings } from './settingsStore';

const [SettingsContext, useSettingsStore] =
  createRequiredContext<StoreApi<Settings>>('SettingsProvider');

export function SettingsProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const { keyValueStore } = usePlatform();
  const [store, setStore] = useState<StoreApi<Settings> | null>(null);

  useEffect(() => {
    void openSettingsStore(keyValueStore).then(setStore);
  }, [keyValueStore]);

  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const store = useSettingsStore();
  const setValue = useCallback(
    (value: Settings[Name]) => store.setState({ [name]: value }),
    [store, name],
  );
  return [useStore(store, settings => settings[name]), setValue];
}
