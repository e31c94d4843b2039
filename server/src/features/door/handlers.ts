import { doorApi } from '@open-house/contract/door/endpoints';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { runTask } from '../../tasks/run-task';
import { sessionStarted } from '../accounts/domain-events';
import { eventHost } from '../events/access';
import { readEvent } from '../events/read-events';
import { claimBrowserVisits, claimGuestVisit } from './claim';
import { codePage } from './code-page';
import { doorPage } from './door-page';
import { guestLinkHolder } from './guest-links';
import { guestPage } from './guest-page';
import { invitationPage } from './invitation-page';
import { listingPage } from './listing-page';
import { doorSign } from './tasks';

export const door = defineFeature(doorApi, {
  access: { eventHost, guestLinkHolder },
  handlers: {
    sign: (context) => runTask(context, doorSign, { door: context.event }),

    async guestVisit(context) {
      const { eventId, checkedInAt } = context.link;
      return { listing: (await readEvent(context, eventId, null)).listing, checkedInAt };
    },

    async claim(context) {
      const { link, caller } = context;
      if (link.visitId) await claimGuestVisit(context, link.visitId, caller.id);
    },
  },
  tasks: [doorSign],
  pages: definePages(codePage, doorPage, guestPage, listingPage, invitationPage),
  subscriptions: [
    on(sessionStarted, (context, { user, response }) =>
      claimBrowserVisits({ ...context, response }, user),
    ),
  ],
});
