import { createContext, useContext, type Context } from 'react';

/** Creates a context and a hook that throws when the context has no provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  RequiredContext.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`Missing context provider: name=${name}`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
