import { defineFeatureWithoutApi } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { unsubscribePage } from '../private-links/unsubscribe-page';
import { guestEmailDelivery } from './email-guests';
import { pruneGuestEmails, unsubscribe } from './guest-emails';
import { STOP_EMAILS } from './mailed-links';

/** Addresses that guests leave for the app alone. A selling side cannot tell that one exists. */
export const guestEmails = defineFeatureWithoutApi({
  jobs: [guestEmailDelivery, pruneGuestEmails],
  pages: definePages(
    unsubscribePage(STOP_EMAILS, {
      what: 'emails about this home',
      stop: (context) => unsubscribe(context, context.link.subjectId),
    }),
  ),
});
