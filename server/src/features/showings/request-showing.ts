import type { Input } from '@open-house/contract/core/endpoint';
import { DAY, type Instant } from '@open-house/contract/core/time';
import { formatPhone } from '@open-house/contract/core/phone';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import { sql, type Insertable } from 'kysely';
import type { RateLimit } from '../../access/rate-limit';
import type { Tables } from '../../db/database';
import { findCreated } from '../../db/find-created';
import type { Context } from '../../services';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { findBuyerProfile } from '../buyers/profiles';
import { changeSchedule, type Scheduling } from '../events/schedule';
import { readRules } from '../showing-rules/read-rules';
import { seekApproval } from './approval';
import { book } from './book';
import { defineStep } from './change-request';
import { findRequests, loadRequest, type GuardedRequest } from './read-requests';
import type { OutsideAgent } from './tables';

/** For one account, or one proved address or number. Moves count too. */
export const REQUESTS: RateLimit = { name: 'showing-request', tries: 100, per: DAY };

export type Asker =
  | { askedBy: 'buyer' | 'agent'; buyerId: string }
  | { askedBy: 'agent'; agentId: string; clientName?: string | null }
  | { askedBy: 'link'; outsideAgent: OutsideAgent; sendTo: string };

interface Wish {
  slots: Instant[];
  note?: string | null;
}

type NewRequest = Pick<Tables['showingRequests'], 'askedBy'> &
  Partial<Omit<Insertable<Tables['showingRequests']>, 'slots'>>;

async function aboutBuyer(
  context: Context,
  buyerId: string,
): Promise<Pick<NewRequest, 'agentId' | 'sharesContact'>> {
  const { agentId } =
    (await context.db
      .selectFrom('users')
      .select(verifiedAgentOf('users.id').as('agentId'))
      .where('id', '=', buyerId)
      .executeTakeFirst()) ?? {};
  return { agentId, sharesContact: !(await findBuyerProfile(context, buyerId))?.agent };
}

async function insertRequest(
  context: Scheduling,
  request: NewRequest,
  slots: Instant[],
): Promise<{ id: string; listingId: string }> {
  const { db, now, listing } = context;
  const { minutes } = await readRules(context, listing.id);
  return db
    .insertInto('showingRequests')
    .values({
      minutes,
      note: '',
      ...request,
      ...(request.buyerId && (await aboutBuyer(context, request.buyerId))),
      listingId: listing.id,
      slots: JSON.stringify(slots),
      createdAt: now,
    })
    .returning(['id', 'listingId'])
    .executeTakeFirstOrThrow();
}

async function findSame(
  context: Scheduling,
  request: NewRequest,
  slots: Instant[],
): Promise<GuardedRequest | undefined> {
  const { buyerId, agentId, sendTo, clientName = null, note } = request;
  const alike = await findRequests(
    context,
    sql`(request.listing_id, slots, note) = (${context.listing.id}, ${JSON.stringify(slots)}, ${note})
      and request.status in ('requested', 'confirmed') and client_name is not distinct from ${clientName}
      and coalesce(request.buyer_id::text, request.agent_id::text, send_to) = ${buyerId ?? agentId ?? sendTo}`,
  );
  return alike.find(({ showing }) => !showing || slots.includes(showing.start));
}

const ask = defineStep(seekApproval);

/**
 * The same request again gives the first, since people resend when a reply is lost. It checks no
 * access, and counts against no limit.
 */
export function requestShowing(
  asked: Context,
  listingId: string,
  asker: Asker,
  wish: Wish,
): Promise<GuardedRequest> {
  return changeSchedule(asked, listingId, async (context) => {
    const request = { ...asker, note: wish.note ?? '' };
    const slots = [...new Set(wish.slots)];
    const earlier = await findSame(context, request, slots);
    return earlier ?? ask(context, await insertRequest(context, request, slots), slots);
  });
}

type Entry = Input<typeof showingsApi.enter>;

const bookEntry = defineStep((context, request, { slot, minutes, hostAttends }: Entry) =>
  book(context, request, showingSpan(slot, minutes ?? request.minutes), hostAttends),
);

function whoPhoned({
  isBuyer,
  name,
  brokerage = null,
  phone = null,
  sendTo,
}: Entry): Partial<NewRequest> {
  if (isBuyer) return { clientName: name, note: phone ? `Phoned from ${formatPhone(phone)}` : '' };
  return { outsideAgent: { name, brokerage, phone, email: null, licenseNo: null }, sendTo };
}

/** Whoever enters it answers for the listing, so it needs no other approval. */
export async function enterShowing(context: Scheduling, entry: Entry): Promise<GuardedRequest> {
  const { id, kind, slot } = entry;
  const earlier = await findCreated(context, 'showingRequests', id, {
    listingId: context.listing.id,
  });
  if (earlier) return loadRequest(context, earlier.id);
  const request = await insertRequest(
    context,
    { id, kind, ...whoPhoned(entry), askedBy: 'phone' },
    [slot],
  );
  return bookEntry(context, request, entry);
}
