import {
  acceptedOffer,
  CLOSING_STATUSES,
  type Closing,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { usualDaysToClose } from '@open-house/contract/closings/usual-steps';
import { addDays, dateInWords } from '@open-house/contract/core/days';
import { dotted } from '@open-house/contract/core/words';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RouteRow } from '@/ui/route-row';
import { FINANCING } from './financing';
import { useToday } from './use-today';

interface AcceptOfferFormProps {
  listing: ListingBrief;
  lastSale: Closing | null;
}

export function AcceptOfferForm({ listing, lastSale }: AcceptOfferFormProps): ReactElement {
  const accept = useWrite(closingsApi.acceptOffer);
  const today = useToday(listing);
  const usualDays = usualDaysToClose(listing.state);
  const form = useForm({
    schema: acceptedOffer,
    defaults: { acceptedOn: today, closingOn: addDays(today, usualDays), financed: true },
    onSubmit: (offer) => accept({ listingId: listing.id, ...offer }),
  });
  return (
    <FormScreen title="Closing tracker" form={form} submitLabel="Offer accepted">
      <HomeHeading home={listing} />
      {lastSale && (
        <RowGroup>
          <RouteRow
            title="The last sale"
            detail={dotted(
              `Accepted ${dateInWords(lastSale.acceptedOn)}`,
              CLOSING_STATUSES[lastSale.status],
            )}
            route={`/closings/${lastSale.id}`}
          />
        </RowGroup>
      )}
      <DayField form={form} name="acceptedOn" label="Acceptance date" />
      <DayField
        form={form}
        name="closingOn"
        label="Closing date"
        hint={`Often about ${usualDays} days after acceptance. The contract governs.`}
      />
      <ChoiceField form={form} name="financed" {...FINANCING} />
      <Notice text="This lays out the state's usual steps, which you can change. The listing goes under offer and leaves search." />
    </FormScreen>
  );
}
