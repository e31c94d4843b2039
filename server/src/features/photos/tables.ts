import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    /** Both sizes are JPEG, which PDFs and link previews take as well as screens. */
    photos: { id: Generated<string>; small: Buffer; large: Buffer; reviewAt: Instant };
  }
}
