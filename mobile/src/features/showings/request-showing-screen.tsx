import type { User } from '@open-house/contract/accounts/user';
import type { Client } from '@open-house/contract/clients/endpoints';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isOnMarket, type ListingBrief } from '@open-house/contract/listings/listing';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { MAX_SLOTS } from '@open-house/contract/showings/showing-rules';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { RouteListing } from '@/features/events/route-listing';
import { HomeHeading } from '@/features/listings/home-heading';
import { AnonymousVisitCaution } from '@/features/visits/anonymous-visit-caution';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { MessageScreen } from '@/ui/message-screen';
import { Pane, Panes } from '@/ui/panes';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { PickedSlots } from './picked-slots';
import { RouteClient } from './route-client';
import { SlotPicker } from './slot-picker';

const TITLE = 'Request showing';

function whatIsShared({ role, buyerProfile }: User): string {
  if (role === 'agent') return "The listing agent sees your client's name, and contacts only you.";
  return buyerProfile?.agent
    ? `The listing agent sees your name, but not your phone or email. They contact ${buyerProfile.agent.name}.`
    : 'The listing agent sees your name, and the phone and email on your account.';
}

function RequestForm({
  listing,
  client,
}: {
  listing: ListingBrief;
  client?: Client;
}): ReactElement {
  const { id: listingId, timeZone } = listing;
  const { replace } = useScreenRouter();
  const user = useUser();
  const blockedTimes = useRead(proposalsApi.blockedTimes, { listingId });
  const request = useWrite(showingsApi.request);
  const requestForClient = useWrite(showingsApi.requestForClient);
  const form = useForm({
    schema: showingsApi.request.input,
    defaults: { slots: [] },
    async onSubmit(wish) {
      const { id } = await (client
        ? requestForClient({ listingId, buyerId: client.id, ...wish })
        : request({ listingId, ...wish }));
      toast.success('Request sent.');
      replace(`/showing-requests/${id}`);
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'slots' });
  const picks = { timeZone, slots: field.value, onChange: field.onChange };

  return (
    <FormScreen wide title={TITLE} form={form} submitLabel="Send request">
      <Panes>
        <Pane share={2}>
          <HomeHeading home={listing} detail={client && `For ${client.displayName}`} />
          <IconLine
            icon={ShieldCheck}
            text={`${whatIsShared(user)} The seller sees only the time.`}
          />
          <AnonymousVisitCaution listingId={listingId} />
          <FieldFrame label={`Pick up to ${MAX_SLOTS} times`} error={fieldState.error?.message}>
            <PickedSlots {...picks} />
          </FieldFrame>
        </Pane>
        <Pane share={3}>
          <Loaded query={blockedTimes}>
            {({ items }) => <SlotPicker {...picks} blocked={items} />}
          </Loaded>
          <TextField
            form={form}
            name="note"
            kind="paragraph"
            label="Note to the agent (optional)"
          />
        </Pane>
      </Panes>
    </FormScreen>
  );
}

export function RequestShowingScreen(): ReactElement {
  const formFor = (client?: Client): ReactElement => (
    <RouteListing title={TITLE}>
      {(listing) =>
        isOnMarket(listing.status) ? (
          <RequestForm listing={listing} client={client} />
        ) : (
          <MessageScreen
            title={TITLE}
            icon={Signpost}
            headline={OFF_THE_MARKET.message}
            hint="You can ask for a showing if it comes back."
          />
        )
      }
    </RouteListing>
  );
  if (useUser().role !== 'agent') return formFor();
  return (
    <VerifiedOnly title={TITLE}>
      <RouteClient title={TITLE}>{formFor}</RouteClient>
    </VerifiedOnly>
  );
}
