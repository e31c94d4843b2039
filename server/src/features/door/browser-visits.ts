import type { BrowserVisit } from '@open-house/contract/door/endpoints';
import { hashCode } from '../../access/codes';
import { prepare } from '../../db/prepare';
import { listingBriefOf } from '../listings/brief';
import { isWithheld, withheldIf } from '../listings/withheld';
import { guestTokenFor, readBrowserKey, type BrowserContext } from './guest-links';

const MOST_ASKED_ABOUT = 20;

const readLinks = prepare(({ browserHash }: { browserHash: string }, db) =>
  db
    .selectFrom('guestLinks')
    .innerJoin('events', 'events.id', 'guestLinks.eventId')
    .select(['guestLinks.id', 'isExtra', 'eventId', 'checkedInAt'])
    .select(listingBriefOf('events.listingId').as('listing'))
    .select(isWithheld('events.listingId').as('isWithheld'))
    .where('browserHash', '=', browserHash)
    .orderBy('checkedInAt', 'desc')
    .orderBy('isExtra', 'desc')
    .limit(MOST_ASKED_ABOUT),
);

/** Those that nobody has claimed. People share browsers, so an account takes one only by saying so. */
export async function readBrowserVisits(context: BrowserContext): Promise<BrowserVisit[]> {
  const browserKey = readBrowserKey(context);
  if (!browserKey) return [];
  const visits = await readLinks(context.db, { browserHash: hashCode(context, browserKey) });
  return visits.map((visit) => ({
    ...visit,
    listing: withheldIf(visit.isWithheld, visit.listing),
    guestToken: guestTokenFor(context, browserKey, visit.isExtra ? visit.id : visit.eventId),
  }));
}
