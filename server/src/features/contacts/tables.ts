import type { Addresses, ContactSource } from '@open-house/contract/contacts/contact';
import type { TimelineEntry } from '@open-house/contract/contacts/timeline';
import type { Day } from '@open-house/contract/core/days';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

export interface PersonColumns extends Addresses {
  name: string;
  tags: string[];
  notes: string;
  sortName: string;
  searchText: string;
}

declare module '../../db/database' {
  interface Tables {
    contacts: PersonColumns & {
      id: Generated<string>;
      agentId: string;
      source: ContactSource;
      nextStep: string | null;
      nextStepOn: Day | null;
      hasAgent: Generated<boolean>;
      isEdited: Generated<boolean>;
      /** Of someone who named themselves to this agent. It is never shown. */
      accountId: string | null;
      clientId: string | null;
      createdAt: Instant;
    };
    contactVisits: { visitId: string; contactId: string; brought: string[] };
    contactEntries: Omit<TimelineEntry, 'route'> & { id: Generated<string>; contactId: string };
    contactsKeptApart: { contactId: string; otherId: string };
  }
}

export type ContactRow = Selectable<Tables['contacts']>;

/** A contact from any other source was filed from an account or a visit, and goes with it. */
export const LASTING_SOURCES: readonly ContactSource[] = ['manual', 'import', 'lead'];
