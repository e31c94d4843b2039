import type { Endpoint } from '@open-house/contract/core/endpoint';
import {
  INVALID,
  NOT_FOUND,
  refuse,
  TOO_LARGE,
  type FieldErrors,
} from '@open-house/contract/core/errors';
import { UUID } from '@open-house/contract/core/fields';
import type { FastifyRequest } from 'fastify';
import { ValidationError, type Schema } from 'yup';
import type { AccessRequest } from '../access/rule';
import { findCaller } from '../access/sessions';
import type { Services } from '../services';
import { readCredentials } from './credentials';

const MAX_DEPTH = 8;
const MAX_ITEMS = 500;

/** Who is asking, about what and when: all that an access rule needs. */
export async function readAccessRequest(
  services: Services,
  request: FastifyRequest,
): Promise<AccessRequest> {
  const params = request.params as Record<string, string>;
  // Node 20 gives an object that opens with a spread a new shape each time, which slows every read.
  const context = { now: services.clock.now(), ...services };
  const hasMalformedId = Object.entries(params).some(
    ([name, value]) => name.endsWith('Id') && !UUID.test(value),
  );
  if (hasMalformedId) refuse(NOT_FOUND);
  if (Object.values(params).some((value) => value.includes('\0'))) refuse(INVALID);
  const caller = await findCaller(context, readCredentials(request));
  return { caller, params, ip: request.ip, ...context };
}

/** yup goes through every item even of a list that is too long, so absurd shapes stop here. */
function isOversized(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const parts = Object.values(value);
  return (
    depth >= MAX_DEPTH ||
    parts.length > MAX_ITEMS ||
    parts.some((part) => isOversized(part, depth + 1))
  );
}

export function validate<T>(schema: Schema<T>, value: unknown): T {
  if (isOversized(value)) refuse(TOO_LARGE);
  try {
    return schema.validateSync(value ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup's own casts throw a TypeError on an object that cannot be made a string.
    if (!ValidationError.isError(error)) refuse(INVALID);
    const fields: FieldErrors = {};
    for (const { path, type, message } of error.inner) {
      // yup's default for a wrong type quotes the whole value back.
      const isDefault = type === 'typeError' && message.includes('`');
      if (path) fields[path] ??= isDefault ? INVALID.message : message;
    }
    const [only, ...others] = Object.values(fields);
    refuse({ ...INVALID, message: only && others.length === 0 ? only : INVALID.message }, fields);
  }
}

/** Of a request with no file. */
export function sentFields({ method }: Endpoint, request: FastifyRequest): unknown {
  return method === 'GET' ? { ...(request.query as object) } : request.body;
}
