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
import { useRead } from '@/api/queries';
import { useDownload, useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { LoadedScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { PeriodFields } from './period-fields';
import { PreviewVisitors } from './preview-visitors';
import { ReportBody } from './report-body';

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
  const sendReport = useWrite(reportsApi.send);
  const downloadPdf = useDownload(reportsApi.previewPdf);

  async function send(input: ReportInput): Promise<void> {
    const { id } = await sendReport({ listingId, ...input });
    toast.success('Report sent to the seller.');
    router.replace(`/reports/${id}`);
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
  const preview = useRead(reportsApi.preview, isInOrder ? { listingId, from, to } : null, {
    keepPrevious: true,
  });

  return (
    <LoadedScreen title={title} query={preview}>
      {(report) => (
        <FormScreen
          title={title}
          form={form}
          submitLabel="Send to seller"
          actions={<Button kind="quiet" compact label="History" onPress={showSent} />}
          footer={<Button kind="quiet" compact label="Share as PDF" onPress={sharePdf} />}
        >
          <HomeHeading home={report.listing} />
          {!report.hasSeller && <NoSellerNotice listingId={listingId} />}
          <PeriodFields form={form} shown={report} timeZone={report.listing.timeZone} />
          {!isInOrder && <Notice tone="danger" text={DAYS_OUT_OF_ORDER} />}
          <TextField
            form={form}
            name="note"
            kind="paragraph"
            label="Your note (optional)"
            placeholder="What the figures mean, and what you advise"
          />
          <Section
            title="Preview"
            action={
              <Text size="small" color="muted">
                {formatPeriod(report)}
              </Text>
            }
          />
          <ReportBody report={report} />
          <PreviewVisitors report={report} />
        </FormScreen>
      )}
    </LoadedScreen>
  );
}
