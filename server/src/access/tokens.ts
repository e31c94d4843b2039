import { createSigner, createVerifier, TokenError } from 'fast-jwt';

type Claims = { jti: string } & Record<string, unknown>;

export const signToken = (secret: string, claims: Claims): string =>
  createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true })(claims);

const REMEMBERED_SIGNATURES = 20_000;

// Making a verifier costs more than using it.
const verifiers = new Map<string, (token: string) => Claims>();

/** Checks the signature alone. The session's own row says whether it has run out. */
export function sessionIdIn(secret: string, token: string): string | undefined {
  const verify: (token: string) => Claims =
    verifiers.get(secret) ??
    createVerifier({
      key: secret,
      algorithms: ['HS256'],
      ignoreExpiration: true,
      cache: REMEMBERED_SIGNATURES,
    });
  verifiers.set(secret, verify);
  try {
    return verify(token).jti;
  } catch (error) {
    if (error instanceof TokenError) return undefined;
    throw error;
  }
}
