import type { Instant } from '@open-house/contract/core/time';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import type { Generated } from 'kysely';

interface Mark {
  id: Generated<string>;
  buyerId: string;
  listingId: string;
}

declare module '../../db/database' {
  interface Tables {
    favorites: Omit<Mark, 'buyerId'> & {
      /** Null once the account is deleted. A count that fell just then would show whose it was. */
      buyerId: string | null;
      createdAt: Instant;
    };
    reactions: Mark & { reaction: Reaction; updatedAt: Instant };
    privateNotes: Mark & { note: string; updatedAt: Instant; sharedUpTo: number | null };
  }
}
