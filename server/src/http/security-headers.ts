import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import type { OperatorChoices } from '../services';

const SELF = "'self'";

export function securityHeaders({ map }: OperatorChoices): onRequestHookHandler {
  const mapOrigins = [map?.styleUrl, map?.darkStyleUrl, ...(map?.origins ?? [])].flatMap((url) =>
    url ? new URL(url).origin : [],
  );
  // Built once. Fastify's own plugin would build it again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR reader is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time, and the pages carry theirs inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, ...new Set(mapOrigins)],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // Private links never leave as a referrer, and our own form posts keep their Origin header.
    referrerPolicy: { policy: 'same-origin' },
  });
  return (request, response, done) => setHeaders(request.raw, response.raw, () => done());
}
