import { formatSpan } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import { describeOutcome } from '@open-house/contract/reports/describe';
import type { Context } from '../../services';
import type { GuardedEvent } from '../events/access';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import { summarize } from './summarize';

/** Tells how an open house went to the sellers, and to those of the home's agents who did not host. */
export async function sendSummaries(context: Context, ended: GuardedEvent[]): Promise<void> {
  for (const event of ended) {
    const { id: eventId, listingId, type, address, timeZone } = event;
    const absentAgents = whoMay(event, 'manage').filter((id) => id !== event.hostId);
    const readers = [...whoMay(event, 'sell'), ...absentAgents];
    if (type !== 'open_house' || readers.length === 0) continue;
    const summary = await summarize(context, { eventId });
    await notify(context, readers, {
      type: 'event_summary',
      title: `Your open house had ${summary.visits > 0 ? countOf(summary.visits, 'visit') : 'no visits'}`,
      body: `${address}: ${summary.visits > 0 ? describeOutcome(summary) : formatSpan(event, timeZone)}`,
      route: `/listings/${listingId}/activity`,
      data: { listingId, eventId },
    });
  }
}
