import {
  API_PREFIX,
  type Args,
  type Endpoint,
  type FileContent,
  type Output,
  type Params,
} from './endpoint';
import { ApiError, UNREACHABLE, type FieldErrors } from './errors';

export const ACCOUNT_HEADER = 'x-account-id';
export const APP_VERSION_HEADER = 'x-app-version';
export const REQUEST_TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 300_000;

export interface Credentials {
  token?: string;
  /** Whom the caller means to act as. A cookie can change under an open browser tab. */
  accountId?: string;
}

export interface ClientOptions extends Credentials {
  serverUrl: string;
  appVersion?: string;
  transport?: (url: string, request: RequestInit) => Promise<Response>;
}

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...args: object extends Args<E> ? [args?: Args<E>] : [args: Args<E>]
) => Promise<Output<E>>;

type Values = Record<string, unknown>;

/** Puts the path's parameters in, and returns the other arguments as the input. */
export function fillPath(path: string, args: Values): { path: string; input: Values } {
  const input = { ...args };
  const filled = path.replace(/:(\w+)/g, (_, name: string) => {
    delete input[name];
    return encodeURIComponent(String(args[name]));
  });
  return { path: API_PREFIX + filled, input };
}

/** For a link to an endpoint, such as a page's download. */
export const endpointPath = <E extends Endpoint>({ path }: E, params: Params<E>): string =>
  fillPath(path, params).path;

function givenEntries(input: Values): [string, unknown][] {
  return Object.entries(input).filter(([, value]) => value !== undefined && value !== null);
}

const toText = (value: unknown): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

function toQuery(input: Values): string {
  const pairs = givenEntries(input).map(([name, value]) => [name, toText(value)]);
  return pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : '';
}

function toForm({ file, ...fields }: Values): FormData {
  const form = new FormData();
  for (const [name, value] of givenEntries(fields)) form.append(name, toText(value));
  form.append('file', file as Blob);
  return form;
}

function toRequest(
  endpoint: Endpoint,
  input: Values,
  { token, accountId, appVersion }: ClientOptions,
): RequestInit {
  const { method } = endpoint;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(accountId && { [ACCOUNT_HEADER]: accountId }),
    ...(appVersion && { [APP_VERSION_HEADER]: appVersion }),
    // A proxy that compressed a file would drop its length, by which a cut is noticed.
    ...(endpoint.download && { 'accept-encoding': 'identity' }),
  };
  if (method === 'GET') return { method, headers };
  if (endpoint.upload) return { method, headers, body: toForm(input) };
  return {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(input),
  };
}

async function readFile(response: Response): Promise<FileContent> {
  const { headers } = response;
  const bytes = new Uint8Array(await response.arrayBuffer());
  // Expo's fetch on Android gives what came before a cut as the whole body.
  if (!headers.has('content-encoding') && bytes.length < Number(headers.get('content-length')))
    throw new ApiError(UNREACHABLE);
  const name = /filename\*=UTF-8''(.+)$/.exec(headers.get('content-disposition') ?? '');
  return { name: decodeURIComponent(name?.[1] ?? ''), bytes };
}

async function readReply(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.ok && endpoint.download) return readFile(response);
  const reply: unknown = await response.json();
  if (response.ok) return reply;
  const { code, message, fields } = reply as {
    code?: string;
    message: string;
    fields?: FieldErrors;
  };
  throw new ApiError(code ? { status: response.status, code, message } : UNREACHABLE, fields);
}

export function createClient(options: ClientOptions): Call {
  const { serverUrl, transport = fetch } = options;
  async function call(endpoint: Endpoint, args: Values = {}): Promise<unknown> {
    const { path, input } = fillPath(endpoint.path, args);
    const url = serverUrl + path + (endpoint.method === 'GET' ? toQuery(input) : '');
    const deadline = new AbortController();
    const isSlow = endpoint.upload ?? endpoint.download ?? endpoint.isSlow;
    const timer = setTimeout(() => deadline.abort(), isSlow ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    try {
      const request = { ...toRequest(endpoint, input, options), signal: deadline.signal };
      return await readReply(endpoint, await transport(url, request));
    } catch (error) {
      // A hang, a cut reply and a Wi-Fi portal's page all mean the same: our server did not answer.
      throw error instanceof ApiError ? error : new ApiError(UNREACHABLE);
    } finally {
      clearTimeout(timer);
    }
  }
  return call as Call;
}
