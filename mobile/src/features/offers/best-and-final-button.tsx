import { formatMoney } from '@open-house/contract/core/money';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { HomeTimeField } from '@/features/events/home-time-field';
import { Button } from '@/ui/button';
import { FieldFrame } from '@/ui/form/field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Toggle } from '@/ui/toggle';

interface BestAndFinalProps {
  listing: ListingBrief;
  /** The open ones. */
  offers: Offer[];
}

function BestAndFinalSheet({
  listing,
  offers,
  onClose,
}: BestAndFinalProps & { onClose: () => void }): ReactElement {
  const ask = useWrite(offersApi.askBestAndFinal);
  const openIds = offers.map(({ id }) => id);
  const form = useForm({
    schema: offersApi.askBestAndFinal.input,
    defaults: { offerIds: openIds },
    onSubmit: ({ offerIds, dueAt }) =>
      ask({
        listingId: listing.id,
        dueAt,
        offerIds: offerIds.filter((id) => openIds.includes(id)),
      }).then(onClose),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'offerIds' });
  return (
    <Sheet
      title="Best and final"
      onClose={onClose}
      footer={<Submit form={form} label="Ask them" />}
    >
      <FieldFrame
        label="Whom to ask"
        hint="Each is asked alone, and learns nothing of the others."
        error={fieldState.error?.message}
      >
        {offers.map((offer) => (
          <Toggle
            key={offer.id}
            label={`${nameOf(offer)}, ${formatMoney(offer.price)}`}
            isOn={field.value.includes(offer.id)}
            onChange={(isOn) =>
              field.onChange(
                isOn ? [...field.value, offer.id] : field.value.filter((id) => id !== offer.id),
              )
            }
          />
        ))}
      </FieldFrame>
      <HomeTimeField form={form} name="dueAt" label="Answer by" timeZone={listing.timeZone} />
    </Sheet>
  );
}

export function BestAndFinalButton(props: BestAndFinalProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="secondary" label="Ask for best and final" onPress={() => setAsking(true)} />
      {isAsking && <BestAndFinalSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
