import type { PropsWithChildren, ReactNode } from 'react';

export function BeatsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
