import { NO_BRAND } from '@open-house/contract/brands/brand';
import { doorApi } from '@open-house/contract/door/endpoints';
import { consumer } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { runTask } from '../../tasks/run-task';
import { doorAgentOf, readDoorForm } from '../door-questions/door-form';
import { eventHost } from '../events/access';
import { readEvent } from '../events/read-events';
import { readBrowserVisits } from './browser-visits';
import { claimGuestVisit } from './claim';
import { codePage } from './code-page';
import { doorPage } from './door-page';
import { guestLinkHolder } from './guest-links';
import { anotherGuestPage, guestPage } from './guest-page';
import { invitationPage, openHousesPage, showingInvitationPage } from './invitation-page';
import { endPass, issuePass, kioskPassPage, mailGuestPage } from './kiosk-page';
import { listingPage } from './listing-page';
import { readSetting } from './read-setting';
import { rsvpPage } from './rsvp-page';
import { doorSign } from './tasks';

export const door = defineFeature(doorApi, {
  access: { consumer, eventHost, guestLinkHolder },
  handlers: {
    sign: (context) => runTask(context, doorSign, { door: context.event }),

    async welcome(context) {
      const [form, { brand, host }] = await Promise.all([
        readDoorForm(context, doorAgentOf(context.event)),
        readSetting(context, context.event),
      ]);
      return { form, brand: { ...(brand ?? NO_BRAND), photoId: host?.photoId ?? null } };
    },

    mailGuestPage: (context) => mailGuestPage(context, context.input.email),
    guestPass: issuePass,
    endGuestPass: endPass,

    async guestVisit(context) {
      const { eventId, checkedInAt } = context.link;
      return { listing: (await readEvent(context, eventId, null)).listing, checkedInAt };
    },

    browserVisits: async (context) => ({ visits: await readBrowserVisits(context) }),

    async claim(context) {
      const { link, caller } = context;
      return { isInHistory: await claimGuestVisit(context, link, caller.id) };
    },
  },
  tasks: [doorSign],
  pages: definePages(
    codePage,
    doorPage,
    guestPage,
    anotherGuestPage,
    kioskPassPage,
    listingPage,
    invitationPage,
    openHousesPage,
    rsvpPage,
    showingInvitationPage,
  ),
});
