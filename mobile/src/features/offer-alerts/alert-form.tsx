import { DAY } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import {
  OFFER_ALERT_REACH,
  OFFER_ALERTS_PER_DAY,
  type AlertPreview,
  type OfferAlert,
} from '@open-house/contract/offer-alerts/offer-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { CheckboxField } from '@/ui/form/choice-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const LEAVES_SEARCH = 'The home will be marked Under offer and leave search.';

function Recipients({ buyers, guests }: AlertPreview): ReactElement {
  return (
    <Card role="group" aria-label="Recipients">
      <Column gap={0}>
        <Text size="display">{countOf(buyers, 'buyer')}</Text>
        <Text color="muted">
          visited in the last {OFFER_ALERT_REACH / DAY} days.
          {buyers > 0 && ' They and their agents get this alert, once each.'}
        </Text>
      </Column>
      {guests > 0 && (
        <IconLine
          icon={MessageSquare}
          text={`${countOf(guests, 'guest')} came with no account. Afterward, you can text any who agreed to texts.`}
        />
      )}
    </Card>
  );
}

interface AlertFormProps {
  title: string;
  heading: ReactNode;
  home: ListingBrief;
  preview: AlertPreview;
  onSent: (alert: OfferAlert) => void;
  children: ReactNode;
}

export function AlertForm({
  title,
  heading,
  home,
  preview,
  onSent,
  children,
}: AlertFormProps): ReactElement {
  const confirm = useConfirm();
  const send = useWrite(offerAlertsApi.send);
  const isInSearch = home.status === 'active';
  const form = useForm({
    schema: offerAlertsApi.send.input,
    defaults: {
      message: "If you're still interested, now is the time to make your offer.",
    },
    onSubmit: async (alert) => onSent(await send({ listingId: home.id, ...alert })),
  });

  async function askThenSubmit(): Promise<void> {
    const question = {
      title: `Alert ${countOf(preview.buyers, 'buyer')} and their agents?`,
      message: `${isInSearch ? `${LEAVES_SEARCH} ` : ''}An alert can't be taken back.`,
      action: 'Send now',
    };
    const isValid = await form.trigger();
    // Submitting an invalid form only shows what is wrong with it.
    if (!isValid || (await confirm(question))) await form.submit();
  }

  return (
    <FormScreen
      title={title}
      form={{ ...form, submit: askThenSubmit }}
      submitLabel="Send offer alert"
    >
      {heading}
      <Recipients {...preview} />
      <TextField
        form={form}
        name="message"
        kind="paragraph"
        label="Message"
        hint={`${preview.leftToday} of ${OFFER_ALERTS_PER_DAY} alerts left today for this home.`}
      />
      <CheckboxField
        form={form}
        name="sellerApproved"
        label="The seller agreed to disclose this offer"
      />
      {isInSearch && (
        <Notice
          tone="warning"
          icon={SearchX}
          text={`${LEAVES_SEARCH} Its page and events stay, and you can make it active again.`}
        />
      )}
      {children}
    </FormScreen>
  );
}
