import { createRequire } from 'node:module';
import type * as Zipcodes from 'zipcodes';

/** It takes 30 MB, so ask for it only about a home outside the usual eight states. */
export const zipTable = (): typeof Zipcodes =>
  createRequire(import.meta.url)('zipcodes') as typeof Zipcodes;
