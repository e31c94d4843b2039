import type { Side } from '@open-house/contract/closings/roles';
import type { DomainEvent } from '../../domain-events';
import type { Notice } from '../notifications/notify';
import type { GuardedClosing } from './guarded-closing';
import type { StepRow } from './tables';

export const closingStarted: DomainEvent<GuardedClosing> = { name: 'closingStarted' };

/** Someone joined or left. It gives those who are buying now. */
export const buyersChanged: DomainEvent<GuardedClosing> = { name: 'buyersChanged' };

/** Its last buyers were removed, and it goes on for others. It gives the closing as it was. */
export const buyingSideCleared: DomainEvent<GuardedClosing> = { name: 'buyingSideCleared' };

export const closingFellThrough: DomainEvent<GuardedClosing> = { name: 'closingFellThrough' };

export const closingFinished: DomainEvent<GuardedClosing> = { name: 'closingFinished' };

/** It closed, and its home is being sold again. */
export const closingSuperseded: DomainEvent<GuardedClosing> = { name: 'closingSuperseded' };

export interface News extends Pick<Notice, 'title' | 'body' | 'aboutUserId'> {
  closing: GuardedClosing;
  type?: Notice['type'];
  /** It reaches only those who can see this step. */
  step?: StepRow;
  /** Narrows that to the step's owner, to those who keep the closing, or to one side's accounts. */
  only?: 'owner' | 'keepers' | Side;
}

/** Those with accounts have been told. A subscriber tells those without. */
export const newsTold: DomainEvent<News[]> = { name: 'newsTold' };
