import { reportLinksApi } from '@open-house/contract/report-links/endpoints';
import { rateLimit } from '../../access/rate-limit';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { runTask } from '../../tasks/run-task';
import { listingAgent } from '../listings/access';
import { shareLink } from '../private-links/issue-link';
import { REPORTS_MADE, sentReportPdf } from '../reports/tasks';
import { REPORT_LINK, reportLinkHolder } from './access';
import { reportPage } from './report-page';

/** Reports for someone with no account: a seller, or the real agent of a home that was only hosted. */
export const reportLinks = defineFeature(reportLinksApi, {
  access: { listingAgent, reportLinkHolder },
  handlers: {
    share(context) {
      const { id, address } = context.listing;
      const introduction = `See who visited ${address}, and what they thought:`;
      return shareLink(context, REPORT_LINK, { subjectId: id, listingId: id, introduction });
    },

    async pdf(context) {
      const { listing, report, viewer } = context;
      await rateLimit(context, REPORTS_MADE, listing.id);
      return runTask(context, sentReportPdf, { listing, report, viewer });
    },
  },
  pages: definePages(reportPage),
});
