import type { PropsWithChildren, ReactNode } from 'react';

export function MemosProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
