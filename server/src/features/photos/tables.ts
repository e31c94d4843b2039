import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    /** Each size is the id of a JPEG file, which PDFs and link previews take as well as screens. */
    photos: { id: Generated<string>; small: string; large: string; reviewAt: Instant };
  }
}
