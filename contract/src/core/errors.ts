/** One way that a request can fail. Code branches on `code`; people read `message`. */
export interface Refusal {
  readonly code: string;
  readonly status: number;
  readonly message: string;
}

export type FieldErrors = Record<string, string>;

export function refusal(status: number, code: string, message: string): Refusal {
  return { status, code, message };
}

export class ApiError extends Error implements Refusal {
  readonly code: string;
  readonly status: number;
  readonly fields?: FieldErrors;

  constructor({ code, status, message }: Refusal, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function isRefusal(error: unknown, { code }: Refusal): boolean {
  return error instanceof ApiError && error.code === code;
}

const REQUEST_TIMEOUT_STATUS = 408;

/** No answer, a fault or a rate limit: the same request may work later. */
export function isTemporary(error: unknown): boolean {
  const passing = [UNREACHABLE.status, REQUEST_TIMEOUT_STATUS, TOO_MANY_TRIES.status];
  return error instanceof ApiError && (error.status >= 500 || passing.includes(error.status));
}

/** Throws, and reads well after `??`. */
export function refuse(reason: Refusal, fields?: FieldErrors): never {
  throw new ApiError(reason, fields);
}

/** Refuses with the message placed beside one field of the form. */
export function refuseField(field: string, reason: Refusal): never {
  refuse(reason, { [field]: reason.message });
}

export const UNREACHABLE = refusal(
  0,
  'unreachable',
  'This needs a connection. Try again when you have one.',
);
export const INVALID = refusal(
  400,
  'invalid',
  'Some of that could not be read. Check it and try again.',
);
export const SIGNED_OUT = refusal(401, 'signed_out', 'Sign in to continue.');
export const NOT_ALLOWED = refusal(403, 'not_allowed', 'Not allowed');
export const VERIFICATION_REQUIRED = refusal(403, 'verification_required', 'Verification required');
export const SUSPENDED = refusal(403, 'suspended', 'Your account is suspended.');
export const NOT_FOUND = refusal(
  404,
  'not_found',
  "We couldn't find that. It may have been removed.",
);
export const ID_TAKEN = refusal(409, 'id_taken', 'That id is in use. Send a new one.');
export const TOO_LARGE = refusal(413, 'too_large', 'That is too large to send.');
export const UPDATE_REQUIRED = refusal(426, 'update_required', 'Update Open House to continue.');
export const TOO_MANY_TRIES = refusal(
  429,
  'too_many_tries',
  'Too many tries. Wait a few minutes and try again.',
);
export const SERVER_FAULT = refusal(
  500,
  'server_fault',
  'Something went wrong on our side. Try again.',
);
