import { refuse } from '@open-house/contract/core/errors';
import { LINK_IS_THEIRS, showingLinksApi } from '@open-house/contract/showing-links/endpoints';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { requestManager } from '../showings/access';
import { issueShowingLink, tellAgentsByLink } from '../showings/agent-link';
import { showingsChanged, type ShowingChange } from '../showings/domain-events';
import { bodyOf } from '../showings/notices';
import { offerFormPage } from './offer-pages';
import { codePage, detailsPage, timePage } from './request-pages';
import { movePage, showingPage } from './showing-pages';

const TITLES: Partial<Record<ShowingChange, string>> = {
  requested: 'Your showing request was sent',
  suggested: 'Another time was suggested for your showing',
  returned: 'The suggested time is no longer free',
  confirmed: 'Your showing is confirmed',
  declined: 'Your showing request was declined',
  expired: 'Your showing request expired',
  moved: 'Your showing has moved',
  move_declined: 'Your showing was not moved, and keeps its time',
  rescheduled: 'The listing agent moved your showing',
  cancelled: 'Your showing was cancelled',
};

/** Showings for agents who have no account. */
export const showingLinks = defineFeature(showingLinksApi, {
  access: { requestManager },
  handlers: {
    async issue(context) {
      const { id, askedBy, agent } = context.showingRequest;
      if (askedBy !== 'phone' || !agent) refuse(LINK_IS_THEIRS);
      return { url: await issueShowingLink(context, id) };
    },
  },
  subscriptions: [
    on(showingsChanged, async (context, { change, requests }) => {
      const title = TITLES[change];
      if (title)
        await tellAgentsByLink(context, requests, (request) => ({
          title,
          body: bodyOf(request, change),
        }));
    }),
  ],
  pages: definePages(detailsPage, codePage, timePage, showingPage, movePage, offerFormPage),
});
