import { type Context, createContext, useContext } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export const createRequiredContext = <Value>(
  contextName: string,
): [Context<Value | null>, () => Value] => {
  const context = createContext<Value | null>(null);

  const useContextValue = (): Value => {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  };

  return [context, useContextValue];
};
