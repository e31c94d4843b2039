import {
  acceptedOffer,
  CLOSING_STATUSES,
  type AcceptedOffer,
  type Closing,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import {
  usualClosingDay,
  usualDaysToClose,
  usualSteps,
} from '@open-house/contract/closings/usual-steps';
import { dateInWords } from '@open-house/contract/core/days';
import { day } from '@open-house/contract/core/fields';
import { STATE_NAMES } from '@open-house/contract/core/states';
import { dotted } from '@open-house/contract/core/words';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm, type Form } from '@/ui/form/use-form';
import { Divider } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { Text } from '@/ui/text';
import { DateLine } from './date-line';
import { FINANCING } from './financing';
import { TRACKER_TITLE } from './lazy-tracker';
import { ShutBanksNotice } from './shut-banks-notice';
import { useToday } from './use-today';

interface AcceptOfferFormProps {
  listing: ListingBrief;
  lastSale: Closing | null;
}

/** Keeps the closing the usual time after acceptance, until the agent chooses its day. */
function useUsualClosing(
  { control, getValues, setValue }: Form<AcceptedOffer>,
  state: string,
): void {
  const acceptedOn = useWatch({ control, name: 'acceptedOn' });
  const offered = useRef(getValues('closingOn'));
  useEffect(() => {
    if (!acceptedOn || !day.isValidSync(acceptedOn)) return;
    if (getValues('closingOn') !== offered.current) return;
    offered.current = usualClosingDay(state, acceptedOn);
    setValue('closingOn', offered.current);
  }, [acceptedOn, state, getValues, setValue]);
}

function UsualSteps({
  state,
  offer,
}: Pick<ListingBrief, 'state'> & { offer: AcceptedOffer }): ReactElement {
  const steps = usualSteps(state, offer).sort((a, b) => a.due.localeCompare(b.due));
  return (
    <Card>
      <Text size="title" heading={2}>
        Usual steps in {STATE_NAMES[state]}
      </Text>
      {steps.map(({ title, due }) => (
        <DateLine key={title} label={title} day={due} />
      ))}
      <DateLine label="Closing" day={offer.closingOn} />
      <Divider />
      <Text size="small" color="muted">
        You can change every step afterward. The listing goes under offer and leaves search.
      </Text>
    </Card>
  );
}

export function AcceptOfferForm({ listing, lastSale }: AcceptOfferFormProps): ReactElement {
  const { id: listingId, state } = listing;
  const accept = useWrite(closingsApi.acceptOffer);
  const today = useToday(listing);
  const form = useForm({
    schema: acceptedOffer,
    defaults: { acceptedOn: today, closingOn: usualClosingDay(state, today), financed: true },
    onSubmit: (offer) => accept({ listingId, ...offer }),
  });
  useUsualClosing(form, state);
  const offer = useWatch({ control: form.control });
  return (
    <FormScreen title={TRACKER_TITLE} wide form={form} submitLabel="Offer accepted">
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <DayField form={form} name="acceptedOn" label="Acceptance date" />
          <DayField
            form={form}
            name="closingOn"
            label="Closing date"
            hint={`Often about ${usualDaysToClose(state)} days later. The contract governs.`}
          />
          <ShutBanksNotice closingOn={offer.closingOn} />
          <ChoiceField form={form} name="financed" {...FINANCING} />
        </Pane>
        <Pane>
          {acceptedOffer.isValidSync(offer) && <UsualSteps state={state} offer={offer} />}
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
        </Pane>
      </Panes>
    </FormScreen>
  );
}
