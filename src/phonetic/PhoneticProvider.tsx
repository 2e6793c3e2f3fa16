import type { PropsWithChildren, ReactNode } from 'react';

export function PhoneticProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
