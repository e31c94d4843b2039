import { useContext, type Context } from 'react';

export function useProvided<T>(context: Context<T | undefined>): T {
  const value = useContext(context);
  if (value === undefined) throw new Error('A provider is missing above this component.');
  return value;
}
