import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import {
  DAYS_OUT_OF_ORDER,
  formatPeriod,
  NO_SELLER,
  periodInput,
  reportInput,
  type ReportInput,
} from '@open-house/contract/reports/report';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { usePagedRead, useRead } from '@/api/queries';
import { useDownload, useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { NewLinkSheet } from '@/features/private-links/new-link-sheet';
import { useNewReportLink } from '@/features/report-links/report-links';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { PeriodFields } from './period-fields';
import { ReportPreview } from './report-preview';

function NoSellerNotice({ listingId }: { listingId: string }): ReactElement {
  const invite = (): void => router.push(`/listings/${listingId}/people`);
  return (
    <Notice
      tone="warning"
      text={NO_SELLER.message}
      action={<Button kind="secondary" compact label="Invite a seller" onPress={invite} />}
    />
  );
}

function Builder({ title, listing }: { title: string; listing: ListingDetail }): ReactElement {
  const { id: listingId } = listing;
  const { replace } = useScreenRouter();
  const sendReport = useWrite(reportsApi.send);
  const downloadPdf = useDownload(reportsApi.previewPdf);
  const newLink = useNewReportLink(listing);
  const [awaitingLinkId, setAwaitingLinkId] = useState<string>();
  const byLink = listing.sellerId === null;

  async function send(input: ReportInput): Promise<void> {
    const { id } = await sendReport({ listingId, byLink, ...input });
    if (byLink) return setAwaitingLinkId(id);
    toast.success('Report sent to the seller.');
    replace(`/reports/${id}`);
  }

  const form = useForm({
    schema: reportInput,
    defaults: { from: null, to: null, note: '' },
    onSubmit: send,
  });
  const sharePdf = (): Promise<unknown> =>
    form.handleSubmit((input) => downloadPdf({ listingId, ...input }))();
  const showSent = (): void => router.push(`/listings/${listingId}/reports`);

  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const isInOrder = periodInput.isValidSync({ from, to });
  const period = isInOrder ? { listingId, from, to } : null;
  const preview = useRead(reportsApi.preview, period, { keepPrevious: true });
  const visitors = usePagedRead(reportsApi.previewVisitors, period, { keepPrevious: true });

  return (
    <FormScreen
      title={title}
      wide
      form={form}
      submitLabel={byLink ? 'Send by link' : 'Send to seller'}
      actions={<Button kind="quiet" compact label="History" onPress={showSent} />}
      beside={<Button kind="secondary" grow label="Share as PDF" onPress={sharePdf} />}
    >
      <Panes>
        <Pane share={2} pinned>
          <HomeHeading home={listing} />
          {byLink && !listing.listedBy && <NoSellerNotice listingId={listingId} />}
          <PeriodFields form={form} shown={preview.data} timeZone={listing.timeZone} />
          {!isInOrder && <Notice tone="danger" text={DAYS_OUT_OF_ORDER} />}
          <TextField
            form={form}
            name="note"
            kind="paragraph"
            label="Your note (optional)"
            placeholder="What the figures mean, and what you advise"
          />
        </Pane>
        <Pane share={3}>
          <Section
            title="Preview"
            action={
              <Text size="small" color="muted">
                {preview.data && formatPeriod(preview.data)}
              </Text>
            }
          />
          <Loaded query={preview}>
            {(report) => <ReportPreview form={form} report={report} visitors={visitors} />}
          </Loaded>
        </Pane>
      </Panes>
      {awaitingLinkId && (
        <NewLinkSheet {...newLink} onClose={() => replace(`/reports/${awaitingLinkId}`)} />
      )}
    </FormScreen>
  );
}

export function ReportForm({
  title,
  listingId,
}: {
  title: string;
  listingId: string;
}): ReactElement {
  return (
    <LoadedScreen title={title} wide query={useRead(listingDetailsApi.get, { listingId })}>
      {(listing) => <Builder title={title} listing={listing} />}
    </LoadedScreen>
  );
}
