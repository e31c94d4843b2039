import { endpointPath } from '@open-house/contract/core/client';
import { id } from '@open-house/contract/core/fields';
import { pageInput } from '@open-house/contract/core/reply';
import { formatDate } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { creditTo, formatPlace } from '@open-house/contract/listings/listing';
import { reportLinksApi } from '@open-house/contract/report-links/endpoints';
import { formatPeriod, type Report, type ReportCard } from '@open-house/contract/reports/report';
import { explainOnlyInTotals } from '@open-house/contract/visits/attendee';
import type { ComponentChildren, VNode } from 'preact';
import { validate } from '../../http/read-request';
import { CoverPage } from '../../pages/cover-page';
import { LinkButton, Notice, Person } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { findBrandedAgent, type BrandedAgent } from '../brands/branded-agent';
import { loadListing } from '../listings/load-listing';
import type { ListingRow } from '../listings/tables';
import { linkPage } from '../private-links/link-page';
import { keepNothing } from '../reports/read-visitors';
import { pageOfReports, pageOfSentVisitors, readSentReport } from '../reports/sent-reports';
import { grantByLink, REPORT_LINK } from './access';
import { Figures, FromShowingAgents, REPORT_STYLES, Visitor } from './report-parts';

const pageQuery = pageInput.shape({ report: id });

interface FrameProps {
  listing: ListingRow;
  brand: BrandedAgent | null;
  children: ComponentChildren;
}

function Frame({ listing, brand, children }: FrameProps): VNode {
  return (
    <CoverPage
      title={`Report on ${listing.address}`}
      eyebrow="Seller report"
      heading={listing.address}
      detail={formatPlace(listing)}
      photoId={listing.coverPhotoId}
      brand={brand}
      styles={REPORT_STYLES}
    >
      {listing.listedBy && <p class="small muted">{creditTo(listing.listedBy)}</p>}
      {children}
    </CoverPage>
  );
}

function Sender({ agent, note }: Report): VNode {
  return (
    <section class="card" aria-label="From the agent">
      {agent && <Person {...agent} detail={dotted('Prepared this report', agent.brokerage)} />}
      {note && <p class="prose">{note}</p>}
      {agent?.phone && <LinkButton kind="secondary" href={`tel:${agent.phone}`} label="Call" />}
    </section>
  );
}

function OtherReports({ reports }: { reports: ReportCard[] }): VNode | null {
  if (reports.length === 0) return null;
  return (
    <section class="stack">
      <h2>Other reports</h2>
      {reports.map((report) => (
        <a class="card" href={`?report=${report.id}`}>
          <div>
            <b>{formatPeriod(report)}</b>
            <p class="small muted">
              {dotted(
                countOf(report.summary.visits, 'visit'),
                `Sent ${formatDate(report.sentAt, report.listing.timeZone)}`,
              )}
            </p>
          </div>
        </a>
      ))}
    </section>
  );
}

/** The latest report, or the one that the address names. */
export const reportPage = linkPage(REPORT_LINK, {
  async show(context) {
    const { link } = context;
    const query = validate(pageQuery, context.query);
    const { items: sent } = await pageOfReports(context, { listingId: link.subjectId });
    const brand = await findBrandedAgent(context, link.issuerId);
    const reportId = query.report ?? sent[0]?.id;
    if (!reportId) {
      return (
        <Frame brand={brand} listing={await loadListing(context, link.subjectId)}>
          <Notice title="No report yet">
            Keep this link. It shows each report once it is sent.
          </Notice>
        </Frame>
      );
    }

    const reader = { ...context, ...(await grantByLink(context, link, reportId)) };
    const report = await readSentReport(reader, keepNothing);
    const { items: visitors, nextCursor } = await pageOfSentVisitors(reader, query.cursor);
    const pdf = endpointPath(reportLinksApi.pdf, { linkToken: link.token, reportId });
    return (
      <Frame brand={brand} listing={reader.listing}>
        <b>
          Report for <WholeTimes>{formatPeriod(report)}</WholeTimes>
        </b>
        <Sender {...report} />
        <Figures {...report} />
        <FromShowingAgents {...report} />
        <h2 id="visitors">Visitors and feedback</h2>
        {report.onlyInTotals > 0 && (
          <Notice>
            {explainOnlyInTotals(report.onlyInTotals, 'the agent who sent this link')}
          </Notice>
        )}
        {visitors.length + report.onlyInTotals === 0 && (
          <p class="muted">Nobody visited on these days.</p>
        )}
        {visitors.map((visitor) => (
          <Visitor visitor={visitor} timeZone={report.listing.timeZone} />
        ))}
        {nextCursor && (
          <LinkButton
            kind="secondary"
            href={`?report=${reportId}&cursor=${nextCursor}#visitors`}
            label="More visitors"
          />
        )}
        <OtherReports reports={sent.filter((other) => other.id !== reportId)} />
        <div class="pinned">
          <LinkButton href={pdf} label="Download the PDF" />
        </div>
      </Frame>
    );
  },
});
