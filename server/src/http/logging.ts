import type { FastifyInstance } from 'fastify';

// Emails, phone numbers, and ids and tokens, which are long and unbroken.
const PERSONAL = /[^\s<>"']+@[^\s<>"']+|(?=[\w-]*[\dA-Z-])[\w-]{20,}|\+?\d[\d ().-]{6,}\d/g;

export const scrub = (message: string): string => message.slice(0, 500).replace(PERSONAL, '…');

/** An error's kind, place and scrubbed message. Its other fields can hold whole rows. */
export function describeError(error: Error & { code?: string }): {
  type: string;
  code?: string;
  message: string;
  stack: string;
} {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    code: error.code,
    message: scrub(String(error.message)),
    stack: frames.join('\n'),
  };
}

/** One line a request, with the route's pattern: no address, id, query or header. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    app.log.info({
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
    });
    done();
  });
}
