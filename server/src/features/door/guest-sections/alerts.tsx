import { formatMoment, later } from '@open-house/contract/core/time';
import { OFFER_ALERT_REACH } from '@open-house/contract/offer-alerts/offer-alert';
import { Notice } from '../../../pages/parts';
import type { GuestSection } from './section';

const MOST_ALERTS_SHOWN = 10;

export const alerts: GuestSection = {
  name: 'alerts',
  async show({ db, listing, guestLink: { checkedInAt } }) {
    const sent = await db
      .selectFrom('offerAlerts')
      .select(['message', 'sentAt'])
      .where('listingId', '=', listing.id)
      .where('sentAt', '>=', checkedInAt)
      .where('sentAt', '<=', later(checkedInAt, OFFER_ALERT_REACH))
      .orderBy('sentAt', 'desc')
      .limit(MOST_ALERTS_SHOWN)
      .execute();
    if (sent.length === 0) return null;
    return (
      <>
        {sent.map(({ message, sentAt }) => (
          <Notice tone="warning" title="An offer was made">
            {message}
            <br />
            <span class="caption">{formatMoment(sentAt, listing.timeZone)}</span>
          </Notice>
        ))}
      </>
    );
  },
};
