import { type Context, createContext, use } from 'react';

export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} is missing`);
    return value;
  }
  return [context, useValue];
}
