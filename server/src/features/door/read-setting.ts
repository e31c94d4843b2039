import { eventStatusAt, isOpen } from '@open-house/contract/events/event';
import type { Context } from '../../services';
import { findBrandedAgent, type BrandedAgent } from '../brands/branded-agent';
import { doorAgentOf } from '../door-questions/door-form';
import type { GuardedEvent } from '../events/access';
import { loadListing, type GuardedListing } from '../listings/load-listing';
import { isForDisplay, withheldIf } from '../listings/withheld';

/** What every page about an event is set in. */
export interface Setting {
  listing: GuardedListing;
  host: BrandedAgent | null;
  brand: BrandedAgent | null;
}

export async function readSetting(context: Context, event: GuardedEvent): Promise<Setting> {
  const [listing, host, brand] = await Promise.all([
    loadListing(context, event.listingId),
    findBrandedAgent(context, event.hostId),
    findBrandedAgent(context, doorAgentOf(event)),
  ]);
  const isOver = !isOpen({ status: eventStatusAt(event, context.now) });
  return { listing: withheldIf(isOver && !isForDisplay(listing), listing), host, brand };
}
