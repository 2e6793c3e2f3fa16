import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { usePlatform } from '../platform';
import { useStorage } from '../storage/StorageProvider';
import { PhoneticService, type PhoneticSettings } from './PhoneticService';

export const [PhoneticContext, usePhoneticService] =
  createRequiredContext<PhoneticService>('PhoneticProvider');

export function PhoneticProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const { files } = usePlatform();
  const { records } = useStorage();
  const [service, setService] = useState<PhoneticService | null>(null);

  useEffect(() => {
    void PhoneticService.open(records, files).then(setService);
  }, [records, files]);

  return (
    service && <PhoneticContext value={service}>{children}</PhoneticContext>
  );
}

export function usePhoneticSettings(): PhoneticSettings {
  return useStore(usePhoneticService().settings);
}
