import { EMAIL_BLOCKS } from '@open-house/contract/consents/permission';
import { greetingFor } from '@open-house/contract/contacts/first-name';
import { addDays } from '@open-house/contract/core/days';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { dayOf, HOUR, later, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { writeFollowUp } from '@open-house/contract/follow-ups/follow-up';
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import type { Context } from '../../services';
import { readPermissions } from '../consents/permissions';
import { toPerson } from '../contacts/person';
import { deliveryJob, type Sending } from '../deliveries/delivery-job';
import { queueDelivery } from '../deliveries/queue';
import { sendEmail } from '../deliveries/send-email';
import { skip, type DeliverySubject, type Skip } from '../deliveries/subject';
import type { VisitorLead } from '../leads/visitor-leads';
import { loadListing } from '../listings/load-listing';
import { unsubscribeHeaders } from '../private-links/unsubscribe-page';
import { eventTimeOf } from '../texting/subject';
import type { TemplateRow } from './tables';
import { renderEmail } from './render-email';
import { replyAddressOf, templatesFor, TURNED_OFF } from './templates';
import { issueUnsubscribeLink } from './unsubscribe';

/** Any later, as after an outage or a phone long offline, and it would read oddly. */
const LATEST = 36 * HOUR;

/** At 7 PM that day, or 10 AM on a later one, and never within an hour of the visit. */
function dueAt({ checkedInAt, timeZone }: VisitorLead, { days }: TemplateRow): Instant {
  const day = addDays(dayOf(checkedInAt, timeZone), days);
  const usual = fromWallClock(`${day}T${days === 0 ? '19:00' : '10:00'}`, timeZone);
  const earliest = later(checkedInAt, HOUR);
  return usual > earliest ? usual : earliest;
}

async function prepare(
  context: Context,
  { delivery, agent, contact, visit }: DeliverySubject,
): Promise<Sending | Skip> {
  const template =
    visit && (await templatesFor(context, visit)).find(({ kind }) => kind === delivery.kind);
  if (!template || !visit.email) return skip(TURNED_OFF);
  if (context.now > later(dueAt(visit, template), LATEST)) return skip('It was too late by then.');

  const addresses = [visit.email, ...toPerson(contact).emails];
  const { block } = (await readPermissions(context, agent.id, addresses))(visit, addresses);
  if (block) return skip(`${EMAIL_BLOCKS[block]}.`);

  const listing = await loadListing(context, visit.listingId);
  if (hasLeftMarket(listing.status)) return skip('The home was off the market.');

  const fillings = {
    firstName: greetingFor(visit.name),
    address: visit.address,
    eventTime: eventTimeOf(visit, visit.timeZone),
    price: formatMoney(listing.price),
    link: listing.isPublic ? context.publicUrl + links.sharedListing(listing.id) : '',
    agentName: agent.name,
    alert: null,
  };
  const unsubscribeUrl = await issueUnsubscribeLink(context, delivery, visit.email);
  const email = {
    ...renderEmail(writeFollowUp(template, fillings, agent), unsubscribeUrl),
    to: visit.email,
    fromName: agent.name,
    replyTo: (await replyAddressOf(context, agent.id)) ?? undefined,
    headers: unsubscribeHeaders(unsubscribeUrl),
  };
  return { isRepeatable: false, send: (job) => sendEmail(job, delivery, email) };
}

export const followUpSending = deliveryJob('send-follow-up', { prepare });

/** One address gets each email once for a home, however often it signs in there. */
export async function scheduleFollowUps(context: Context, visit: VisitorLead): Promise<void> {
  const { id: visitId, agentId, listingId, email } = visit;
  if (!email || !visit.emailConsentWording) return;
  for (const template of await templatesFor(context, visit)) {
    await queueDelivery(context, followUpSending, {
      kind: template.kind,
      agentId,
      visitId,
      at: dueAt(visit, template),
      oncePer: [listingId, email],
    });
  }
}
