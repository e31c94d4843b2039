// How an agent with no account follows their offer. The listing's agents have no copy of this link.
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { issueDerivedLink } from '../private-links/issue-link';
import type { LinkPurpose } from '../private-links/purpose';
import { sendNews, type LinkNews } from '../private-links/send-news';
import { loadOffer } from './access';

export const OFFER_LINK: LinkPurpose = { name: 'offer', path: links.offer, lasts: 180 * DAY };

export const issueOfferLink = (context: Context, offerId: string): Promise<string> =>
  issueDerivedLink(context, OFFER_LINK, { subjectId: offerId });

export const senderMessage: Job<LinkNews & { offerId: string }> = {
  name: 'offer-sender-message',
  maxAttempts: 8,
  async run(context, { offerId, ...news }) {
    const { offer } = await loadOffer(context, offerId);
    if (offer.sendTo)
      await sendNews(context, offer.sendTo, news, await issueOfferLink(context, offerId));
  },
};
