import type { Secrets } from './storage';

// A browser's session is in an HttpOnly cookie, so that no script holds it.
export const secrets: Secrets = {
  getItem: () => Promise.resolve(null),
  setItem: () => Promise.resolve(),
  removeItem: () => Promise.resolve(),
};
