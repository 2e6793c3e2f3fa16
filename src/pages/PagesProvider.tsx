import type { PropsWithChildren, ReactNode } from 'react';

export function PagesProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
