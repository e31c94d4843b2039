// Only people whom the caller typed in, or is shown elsewhere. No visit or buyer's account is read.
import type { Role } from '@open-house/contract/closings/roles';
import type { LinkRecipient } from '@open-house/contract/link-recipients/endpoints';
import { sql, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { ClosingGrant } from '../closings/access';
import type { ListingGrant } from '../listings/access';
import { COMPARISON_LINK } from '../offer-comparisons/access';
import { OFFER_FORM_LINK } from '../offer-links/access';
import { seesOffers } from '../offers/access';
import { readOffers } from '../offers/read-offers';
import { PACKET_LINK } from '../packets/packets';
import { selectLinks, statusOf } from '../private-links/link-status';
import type { LinkPurpose } from '../private-links/purpose';
import { REPORT_LINK } from '../report-links/access';
import { SHOWING_APPROVALS } from '../showing-rules/approvers';
import { findRequests } from '../showings/read-requests';

const MOST_OFFERED = 12;
const MOST_READ = 100;

const ATTORNEYS: Role[] = ['seller_attorney', 'buyer_attorney'];

type AtHome = Context & ListingGrant;

const nameKeyOf = ({ name }: LinkRecipient): string => name.toLowerCase();

/** Of those with one name, the first who has an address. */
function oncePerName(people: LinkRecipient[]): LinkRecipient[] {
  const chosen = new Map<string, LinkRecipient>();
  for (const person of people) {
    const earlier = chosen.get(nameKeyOf(person));
    if (!earlier || (!earlier.sendTo && person.sendTo)) chosen.set(nameKeyOf(person), person);
  }
  return [...chosen.values()].slice(0, MOST_OFFERED);
}

/** The latest first. An expired link counts, but a revoked one may have gone to the wrong person. */
async function fromOwnLinks(
  { db, now, caller }: Context & SignedIn,
  which: RawBuilder<boolean>,
): Promise<LinkRecipient[]> {
  const links = await selectLinks(db)
    .where('issuerId', '=', caller.id)
    .where(which)
    .orderBy('issuedAt', 'desc')
    .limit(MOST_READ)
    .execute();
  return links
    .filter((link) => statusOf(link, now) !== 'revoked')
    .flatMap(({ recipient: name, sendTo }) =>
      name ? { name, sendTo, brokerage: null, phone: null } : [],
    );
}

function fromLinksToHome(context: AtHome, ...purposes: LinkPurpose[]): Promise<LinkRecipient[]> {
  const names = purposes.map(({ name }) => name);
  return fromOwnLinks(
    context,
    sql`(subject_id = ${context.listing.id} and purpose = ${anyOf(names)})`,
  );
}

async function fromOffers(context: AtHome): Promise<LinkRecipient[]> {
  const { listing, caller } = context;
  if (!(await seesOffers(context, listing, caller.id))) return [];
  return (await readOffers(context, listing))
    .reverse()
    .flatMap(({ agentName: name, agentFirm: brokerage, agentContact: sendTo, hasLostSender }) =>
      name && !hasLostSender ? { name, sendTo, brokerage, phone: null } : [],
    );
}

async function fromShowings(context: AtHome): Promise<LinkRecipient[]> {
  const requests = await findRequests(
    context,
    sql`request.id in (
      select id from showing_requests
      where listing_id = ${context.listing.id} and kind = 'showing' and status = 'confirmed'
      order by created_at desc limit ${MOST_READ}
    )`,
  );
  return requests
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .flatMap(({ agent, agentId, sendTo }) =>
      // An agent by link who has turned their messages off has no `sendTo`.
      agent ? { ...agent, sendTo: agentId ? (agent.email ?? agent.phone) : sendTo } : [],
    );
}

/** The real agent of a home that is only hosted here takes the sellers' place. */
export async function readSellers(context: AtHome): Promise<LinkRecipient[]> {
  const { listedBy } = context.listing;
  return oncePerName([
    ...(await fromLinksToHome(context, REPORT_LINK, SHOWING_APPROVALS, COMPARISON_LINK)),
    ...(listedBy ? [{ ...listedBy, sendTo: listedBy.phone }] : []),
  ]);
}

export async function readBuyersAgents(context: AtHome): Promise<LinkRecipient[]> {
  return oncePerName([
    ...(await fromOffers(context)),
    ...(await fromShowings(context)),
    ...(await fromLinksToHome(context, OFFER_FORM_LINK, PACKET_LINK)),
  ]);
}

/** An attorney may act for either side next time. */
export async function readColleagues(
  context: Context & ClosingGrant,
  role: Role,
): Promise<LinkRecipient[]> {
  const roles = ATTORNEYS.includes(role) ? ATTORNEYS : [role];
  const isElsewhere = sql<boolean>`exists (
    select from closing_participants participant where participant.id = subject_id
      and participant.role = ${anyOf(roles)} and participant.closing_id <> ${context.closing.id}
  )`;
  return oncePerName(await fromOwnLinks(context, isElsewhere));
}
