import { later, type Instant } from '@open-house/contract/core/time';
import { alertTitle, OFFER_ALERT_REACH } from '@open-house/contract/offer-alerts/offer-alert';
import { sql } from 'kysely';
import { preferIndexes } from '../../db/prefer-indexes';
import { fanOut } from '../../jobs/fan-out';
import type { Job } from '../../jobs/job';
import { announce, distinctUsers } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { Notice } from '../notifications/notify';
import { notifyOnce } from '../notifications/notify-once';
import { tellAgentsByLink } from '../showings/agent-link';
import { showingAgents } from '../showings/shown-by';
import { isInScope } from '../visits/attendees';
import { visitorAgentIds, visitorIds } from '../visits/owners';
import { emailVisitors } from '../visits/tell-visitors';

function loadAlert({ db }: Context, offerAlertId: string) {
  return db
    .selectFrom('offerAlerts')
    .innerJoin('listings', 'listings.id', 'offerAlerts.listingId')
    .select(['listingId', 'address', 'senderId', 'message', 'sentAt'])
    .where('offerAlerts.id', '=', offerAlertId)
    .executeTakeFirstOrThrow();
}

export const alertDelivery: Job<{ offerAlertId: string; userIds: string[] }> = {
  name: 'offer-alert-delivery',
  lane: 'bulk',
  run: (job, { offerAlertId, userIds }) =>
    atomically(job, async (context) => {
      await preferIndexes(context.db);
      const { listingId, address, message } = await loadAlert(context, offerAlertId);
      const notice: Notice = {
        type: 'offer_alert',
        title: alertTitle(address),
        body: message,
        route: `/listings/${listingId}`,
        data: { listingId },
      };
      const told = await notifyOnce(context, userIds, notice, {
        table: 'offerAlertRecipients',
        column: 'offerAlertId',
        id: offerAlertId,
      });
      await announce(context, 'listings', told);
    }),
};

async function emailOnce(context: Context, offerAlertId: string, since: Instant): Promise<void> {
  const isFirst = await context.db
    .updateTable('offerAlerts')
    .set({ isEmailed: true })
    .where((eb) => eb.and({ id: offerAlertId, isEmailed: false }))
    .returning('id')
    .executeTakeFirst();
  if (!isFirst) return;
  const { listingId, address, message } = await loadAlert(context, offerAlertId);
  const news = { title: alertTitle(address), body: message };
  await emailVisitors(context, isInScope({ listingId, from: since }), news);
  await tellAgentsByLink(
    context,
    await showingAgents(context, listingId, { since, until: context.now }),
    () => news,
  );
}

/** A job, so that not even the time that sending takes tells the sender whom it reached. */
export const alertFanOut: Job<{ offerAlertId: string }> = {
  name: 'offer-alert-fan-out',
  async run(context, { offerAlertId }) {
    const { listingId, senderId, sentAt } = await loadAlert(context, offerAlertId);
    const since = later(sentAt, -OFFER_ALERT_REACH);
    const showings = await showingAgents(context, listingId, { since, until: context.now });
    await fanOut(context, alertDelivery, {
      ids: sql`
        ${visitorIds(listingId, since)} union ${visitorAgentIds(listingId, since)}
        union select unnest(${distinctUsers(showings.map(({ agentId }) => agentId))}::uuid[])
        except select ${senderId}::uuid
      `,
      as: 'userIds',
      alongWith: { offerAlertId },
    });
    await atomically(context, (transaction) => emailOnce(transaction, offerAlertId, since));
  },
};
