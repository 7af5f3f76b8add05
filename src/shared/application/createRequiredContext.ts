import { createContext, useContext, type Provider } from 'react';

/** Returns a provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`Component is rendered outside ${providerName}`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext];
}
