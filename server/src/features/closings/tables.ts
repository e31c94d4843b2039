import type { Closing, ClosingStatus } from '@open-house/contract/closings/closing';
import type { Day } from '@open-house/contract/core/days';
import type { Step } from '@open-house/contract/closings/step';
import type { Mortgage } from '@open-house/contract/closings/mortgage';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    closings: Pick<Closing, 'price' | 'buyerOnOffer' | 'outsideAgent' | 'isListedHere'> & {
      id: Generated<string>;
      listingId: string;
      attempt: number;
      status: Generated<ClosingStatus>;
      acceptedOn: Day;
      closingOn: Day;
      mortgage: Mortgage & { revision: number };
      closedAt: Instant | null;
      createdAt: Instant;
    };
    milestones: Omit<Step, 'id' | 'done' | 'followsAcceptance'> & {
      id: Generated<string>;
      done: Generated<boolean>;
      followsAcceptance: Generated<boolean>;
      isInContract: Generated<boolean>;
      remindAt: Instant | null;
    };
  }
}

export type ClosingRow = Selectable<Tables['closings']>;
export type StepRow = Selectable<Tables['milestones']>;
