import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Context } from '../services';
import type { Caller } from './sessions';

export interface AccessRequest extends Context {
  caller: Caller | null;
  params: Readonly<Record<string, string | undefined>>;
  /** The caller's network address. */
  ip: string;
}

/** Refuses the request, or loads the rows that it guards and hands them to the handler. */
export type AccessRule<Granted extends object = object> = (
  request: AccessRequest,
) => Granted | Promise<Granted>;

export function param({ params }: AccessRequest, name: string): string {
  return params[name] ?? refuse(NOT_FOUND);
}
