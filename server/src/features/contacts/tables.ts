import type { ContactSource } from '@open-house/contract/contacts/contact';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

export interface ContactDetails {
  name: string;
  phone: string | null;
  email: string | null;
  tags: string[];
  notes: string;
}

declare module '../../db/database' {
  interface Tables {
    contacts: ContactDetails & {
      id: Generated<string>;
      agentId: string;
      source: ContactSource;
      visitId: string | null;
      sortName: string;
      searchText: string;
      createdAt: Instant;
    };
  }
}

export type ContactRow = Selectable<Tables['contacts']>;
