import {
  acceptedOffer,
  CLOSING_STATUSES,
  type Closing,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { usualClosingDay } from '@open-house/contract/closings/usual-steps';
import { dateInWords } from '@open-house/contract/core/days';
import { dotted } from '@open-house/contract/core/words';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { BackupNotices, OpenOffersNotice } from '@/features/offers/closing-notices';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { OfferFields, UsualSteps, type OfferValues } from './offer-fields';
import { useToday } from './use-today';

interface AcceptOfferFormProps {
  title: string;
  listing: ListingBrief;
  lastClosing: Closing | null;
}

export function AcceptOfferForm({
  title,
  listing,
  lastClosing,
}: AcceptOfferFormProps): ReactElement {
  const { id: listingId, state } = listing;
  const accept = useWrite(closingsApi.acceptOffer);
  const today = useToday(listing);
  const form = useForm<OfferValues>({
    schema: acceptedOffer,
    defaults: { acceptedOn: today, closingOn: usualClosingDay(state, today), financed: true },
    onSubmit: (offer) => accept({ listingId, ...offer }),
  });
  return (
    <FormScreen title={title} wide form={form} submitLabel="Offer accepted">
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <BackupNotices listingId={listingId} />
          <OpenOffersNotice listingId={listingId} />
          <OfferFields form={form} state={state} />
        </Pane>
        <Pane>
          <UsualSteps
            form={form}
            state={state}
            effect="The listing goes under offer and leaves search."
          />
          {lastClosing && (
            <RowGroup>
              <RouteRow
                title="The last closing"
                detail={dotted(
                  `Accepted ${dateInWords(lastClosing.acceptedOn)}`,
                  CLOSING_STATUSES[lastClosing.status],
                )}
                route={`/closings/${lastClosing.id}`}
              />
            </RowGroup>
          )}
        </Pane>
      </Panes>
    </FormScreen>
  );
}
