import type { PropsWithChildren, ReactNode } from 'react';

export function BillingProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
