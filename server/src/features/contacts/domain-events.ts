import type { TimelineEntry } from '@open-house/contract/contacts/timeline';
import type { DomainEvent } from '../../domain-events';
import type { VisitorLead } from '../leads/visitor-leads';
import type { ContactRow } from './tables';

/** It comes again when the visit is counted again, or goes to another agent. */
export const visitorFiled: DomainEvent<VisitorLead> = { name: 'visitorFiled' };

/** Someone wrote to an agent. `entryId` is their message in the timeline. */
export const inquiryFiled: DomainEvent<{ agentId: string; entryId: string }> = {
  name: 'inquiryFiled',
};

/** The dropped contact is removed once every subscriber has run. */
export const contactsMerged: DomainEvent<{ keptId: string; droppedId: string }> = {
  name: 'contactsMerged',
};

export interface TimelineSubject {
  contact: ContactRow;
  /** The contact's named visits. */
  visits: VisitorLead[];
}

/** Each subscriber adds its entries. Subscribe with `timelineSource`. */
export const timelineSought: DomainEvent<TimelineSubject & { entries: TimelineEntry[] }> = {
  name: 'timelineSought',
};
