import { reportsApi } from '@open-house/contract/reports/endpoints';
import { rateLimit } from '../../access/rate-limit';
import { consumer } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { eventsEnded } from '../events/domain-events';
import { listingAgent, listingSide } from '../listings/access';
import { pageOfAttendees } from '../visits/attendees';
import { visitRemoved } from '../visits/domain-events';
import { reportReader, reportViewerOf, summaryReader } from './access';
import { readActivity, readDashboard } from './activity';
import { draftReport, periodOf, rangeOf } from './draft';
import { keepNothing } from './read-visitors';
import { dropFromReports } from './recount';
import { sendSummaries } from './send-summaries';
import { pageOfReports, pageOfSentVisitors, readSentReport } from './sent-reports';
import { toSummary } from './summarize';
import { draftReportPdf, REPORTS_MADE, reportSending, sentReportPdf } from './tasks';

export const reports = defineFeature(reportsApi, {
  access: { consumer, listingAgent, listingSide, reportReader, summaryReader },
  handlers: {
    summary: ({ tally }) => toSummary(tally),
    activity: (context) => readActivity(context, context.listing.id),
    dashboard: (context) => readDashboard(context, context.caller.id, context.input.cursor),

    preview: (context) => draftReport(context, keepNothing),

    previewVisitors(context) {
      const { listing, input } = context;
      const scope = { listingId: listing.id, ...rangeOf(periodOf(context), listing.timeZone) };
      return pageOfAttendees(context, scope, reportViewerOf(context), input.cursor);
    },

    async previewPdf(context) {
      await rateLimit(context, REPORTS_MADE, context.caller.id);
      return runTask(context, draftReportPdf, { listing: context.listing, input: context.input });
    },

    async send(context) {
      await rateLimit(context, REPORTS_MADE, context.caller.id);
      return runTask(context, reportSending, { listing: context.listing, input: context.input });
    },

    sent: (context) =>
      pageOfReports(context, { listingId: context.listing.id }, context.input.cursor),
    received: (context) =>
      pageOfReports(context, { sellerId: context.caller.id }, context.input.cursor),

    get: (context) => readSentReport(context, keepNothing),
    visitors: (context) => pageOfSentVisitors(context, context.input.cursor),

    async pdf(context) {
      await rateLimit(context, REPORTS_MADE, context.caller.id);
      const { listing, report, viewer } = context;
      return runTask(context, sentReportPdf, { listing, report, viewer });
    },
  },
  tasks: [reportSending, draftReportPdf, sentReportPdf],
  subscriptions: [
    on(eventsEnded, (context, { events }) => sendSummaries(context, events)),
    on(visitRemoved, (context, { visitId }) => dropFromReports(context, visitId)),
  ],
});
