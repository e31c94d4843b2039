import { ObjectSchema, type Schema } from 'yup';
import { newId } from './fields';
import type { Topic } from './live';

export const API_PREFIX = '/api';

export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter whose name ends in `Id` must be a UUID. */
  readonly path: string;
  readonly summary: string;
  /** The name of the server's rule that guards it. There is no default. */
  readonly access: string;
  /** Open even to a suspended account and to an app that is too old: the outbox, safety, signing in. */
  readonly isEssential?: boolean;
  /** The query of a GET, the body of anything else. */
  readonly input?: Schema;
  /** A whitelist: a field that is not named here never leaves the server. */
  readonly output?: Schema;
  /** It takes a multipart `file` beside its input. */
  readonly upload?: { readonly maxMegabytes: number };
  /** It answers with a file of this media type in place of JSON. */
  readonly download?: string;
  /** It moves no file, and yet can take as long as one that does. */
  readonly isSlow?: boolean;
  /** What a GET depends on, or what a write changes. */
  readonly topics?: readonly Topic[];
  /** A GET that is about one listing, but whose reply a change to another can alter. */
  readonly spansListings?: boolean;
}

export type Endpoints = Readonly<Record<string, Endpoint>>;

export function defineEndpoints<const T extends Endpoints>(endpoints: T): T {
  return endpoints;
}

export function takesNewId({ input }: Endpoint): boolean {
  return input instanceof ObjectSchema && input.fields.id === newId;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface FileContent {
  name: string;
  bytes: Uint8Array;
}

export type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

export type Input<E extends Endpoint> = E extends { input: { __outputType: infer T } } ? T : object;

export type Output<E extends Endpoint> = E extends { output: { __outputType: infer T } }
  ? T
  : E extends { download: string }
    ? FileContent
    : void;

/** All that a caller passes: path parameters, input and any file, in one object. */
export type Args<E extends Endpoint> = Params<E> &
  Input<E> &
  (E extends { upload: object } ? { file: Blob } : object);
