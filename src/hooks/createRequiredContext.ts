import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when `providerName` is not mounted above it. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`No ${providerName} is mounted above this component.`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
