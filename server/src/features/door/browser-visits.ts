import type { BrowserVisit } from '@open-house/contract/door/endpoints';
import { hashCode } from '../../access/codes';
import { listingBriefOf } from '../listings/brief';
import { guestTokenFor, readBrowserKey, type BrowserContext } from './guest-links';

const MOST_ASKED_ABOUT = 20;

/** Those that nobody has claimed. People share browsers, so an account takes one only by saying so. */
export async function readBrowserVisits(context: BrowserContext): Promise<BrowserVisit[]> {
  const browserKey = readBrowserKey(context);
  if (!browserKey) return [];
  const visits = await context.db
    .selectFrom('guestLinks')
    .innerJoin('events', 'events.id', 'guestLinks.eventId')
    .select(['eventId', 'checkedInAt', listingBriefOf('events.listingId').as('listing')])
    .where('browserHash', '=', hashCode(context, browserKey))
    .orderBy('checkedInAt', 'desc')
    .limit(MOST_ASKED_ABOUT)
    .execute();
  return visits.map((visit) => ({
    ...visit,
    guestToken: guestTokenFor(context, browserKey, visit.eventId),
  }));
}
