import { formatMoney } from '@open-house/contract/core/money';
import { countOf } from '@open-house/contract/core/words';
import { offersApi, type Bargain } from '@open-house/contract/offers/endpoints';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { termGroups } from '@open-house/contract/offers/term-fields';
import type { ReactElement, ReactNode } from 'react';
import { useWrite } from '@/api/writes';
import { useToday } from '@/features/closings/use-today';
import { HomeTimeField } from '@/features/events/home-time-field';
import { DayField } from '@/ui/form/date-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm, type Form } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { TermInput } from './term-fields';

interface BargainSheetProps {
  offer: Offer;
  onClose: () => void;
}

/** The last word so far. A closing date that has passed is left for the agent to give again. */
function latestBargain(offer: Offer, today: string): Bargain & { price: string } {
  const { price, credits, buyerAgentPay, closingOn } = offer.counter ?? offer;
  return {
    price: formatMoney(price),
    credits,
    buyerAgentPay,
    closingOn: closingOn && closingOn >= today ? closingOn : null,
  };
}

function BargainFields<Values extends Bargain>({
  form,
  offer: { listing },
}: {
  form: Form<Values>;
  offer: Offer;
}): ReactNode {
  return termGroups(listing.state)
    .flatMap(({ fields }) => fields)
    .filter(({ name }) => name in offersApi.counter.input.fields)
    .map((field) => (
      <TermInput key={field.name} form={form} field={field} timeZone={listing.timeZone} />
    ));
}

export function CounterSheet({ offer, onClose }: BargainSheetProps): ReactElement {
  const counter = useWrite(offersApi.counter);
  const form = useForm({
    schema: offersApi.counter.input,
    defaults: latestBargain(offer, useToday(offer.listing)),
    onSubmit: (terms) => counter({ offerId: offer.id, ...terms }).then(onClose),
  });
  return (
    <Sheet
      title={`Counter ${nameOf(offer)}`}
      onClose={onClose}
      footer={<Submit form={form} label="Record the counter" />}
    >
      <Text color="muted">
        Its sender sees these terms. Send the signed counter as you usually do.
      </Text>
      <BargainFields form={form} offer={offer} />
      <HomeTimeField
        form={form}
        name="dueAt"
        optional
        label="Answer by (optional)"
        timeZone={offer.listing.timeZone}
      />
    </Sheet>
  );
}

export function AcceptSheet({
  offer,
  others,
  onClose,
}: BargainSheetProps & { others: number }): ReactElement {
  const { id: offerId, escalation, price, version } = offer;
  const accept = useWrite(offersApi.accept);
  const today = useToday(offer.listing);
  const { push } = useScreenRouter();
  const form = useForm({
    schema: offersApi.accept.input,
    defaults: { ...latestBargain(offer, today), version, acceptedOn: today },
    async onSubmit(terms) {
      const { closingId } = await accept({ offerId, ...terms });
      onClose();
      push(`/closings/${closingId}`);
    },
  });
  return (
    <Sheet
      title={`Accept ${nameOf(offer)}`}
      onClose={onClose}
      footer={<Submit form={form} label="Start the closing" />}
    >
      <Text color="muted">
        Record what the seller has signed. Nothing is signed here. The home goes under offer.
      </Text>
      {others > 0 && (
        <Notice
          tone="warning"
          text={`${countOf(others, 'other offer')} will be told "not accepted". To keep one as a backup, do that first.`}
        />
      )}
      {escalation && escalation.reaches !== price && (
        <Notice
          text={`Its escalation clause could reach ${formatMoney(escalation.reaches)}. Enter the price that was signed.`}
        />
      )}
      <DayField form={form} name="acceptedOn" label="Acceptance date" />
      <BargainFields form={form} offer={offer} />
    </Sheet>
  );
}
