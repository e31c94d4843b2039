import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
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
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { usePagedRead, useRead } from '@/api/queries';
import { useDownload, useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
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
  const invite = (): void => router.push(`/listings/${listingId}/manage`);
  return (
    <Notice
      tone="warning"
      text={NO_SELLER.message}
      action={<Button compact label="Invite the seller" onPress={invite} />}
    />
  );
}

export function ReportForm({
  title,
  listingId,
}: {
  title: string;
  listingId: string;
}): ReactElement {
  const { replace } = useScreenRouter();
  const sendReport = useWrite(reportsApi.send);
  const downloadPdf = useDownload(reportsApi.previewPdf);

  async function send(input: ReportInput): Promise<void> {
    const { id } = await sendReport({ listingId, ...input });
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
  const home = useRead(listingDetailsApi.get, { listingId });
  const preview = useRead(reportsApi.preview, period, { keepPrevious: true });
  const visitors = usePagedRead(reportsApi.previewVisitors, period, { keepPrevious: true });

  return (
    <LoadedScreen title={title} wide query={home}>
      {(listing) => (
        <FormScreen
          title={title}
          wide
          form={form}
          submitLabel="Send to seller"
          actions={<Button kind="quiet" compact label="History" onPress={showSent} />}
          beside={<Button kind="secondary" grow label="Share as PDF" onPress={sharePdf} />}
        >
          <Panes>
            <Pane share={2} pinned>
              <HomeHeading home={listing} />
              {preview.data?.hasSeller === false && <NoSellerNotice listingId={listingId} />}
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
        </FormScreen>
      )}
    </LoadedScreen>
  );
}
