import { countOf } from '@open-house/contract/core/words';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import {
  alertTitle,
  OFFER_ALERTS_PER_DAY,
  type AlertPreview,
  type OfferAlert,
} from '@open-house/contract/offer-alerts/offer-alert';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { CheckboxField } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { AlertReach } from './alert-reach';

const LEAVES_SEARCH = 'The home will be marked Under offer and leave search.';

function AsBuyersSeeIt({ address, message }: { address: string; message: string }): ReactElement {
  const label = 'What buyers will see';
  return (
    <FieldFrame label={label}>
      <Card flush role="group" aria-label={label}>
        <ListRow
          leading={<Avatar icon={BellRing} tone="warning" />}
          title={alertTitle(address)}
          detail={message}
        />
      </Card>
    </FieldFrame>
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
  const message = useWatch({ control: form.control, name: 'message' });

  async function askThenSubmit(): Promise<void> {
    const question = {
      title:
        preview.visitors > 0 ? `Alert ${countOf(preview.visitors, 'visitor')}?` : 'Send it anyway?',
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
      wide
      form={{ ...form, submit: askThenSubmit }}
      submitLabel="Send offer alert"
    >
      <Panes>
        <Pane>
          {heading}
          <AlertReach {...preview} />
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
        </Pane>
        <Pane>
          {isInSearch && (
            <Notice
              tone="warning"
              icon={SearchX}
              text={`${LEAVES_SEARCH} Its page and events stay, and you can make it active again. To get more bids, call for offers: that sets a deadline, discloses no offer and keeps the home active.`}
              action={
                <Button
                  compact
                  kind="secondary"
                  label="Call for offers instead"
                  onPress={() => router.push(`/listings/${home.id}/call-for-offers`)}
                />
              }
            />
          )}
          <AsBuyersSeeIt address={home.address} message={message} />
          {children}
        </Pane>
      </Panes>
    </FormScreen>
  );
}
