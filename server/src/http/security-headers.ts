import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // The QR reader is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web writes its styles at run time, and the pages carry theirs inline.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  // Private links never leave as a referrer, and our own form posts keep their Origin header.
  referrerPolicy: { policy: 'same-origin' },
};
