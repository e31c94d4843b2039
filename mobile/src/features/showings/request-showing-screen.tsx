import type { User } from '@open-house/contract/accounts/user';
import type { Client } from '@open-house/contract/clients/endpoints';
import { dayOf } from '@open-house/contract/core/time';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isOnMarket, type ListingBrief } from '@open-house/contract/listings/listing';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { AgreementWarning } from '@/features/buyer-agreements/agreement-warning';
import { HomeHeading } from '@/features/listings/home-heading';
import { RouteListing } from '@/features/listings/route-listing';
import { AnonymousVisitCaution } from '@/features/visits/anonymous-visit-caution';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { MessageScreen } from '@/ui/message-screen';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { RouteClient } from './route-client';
import { SlotsPanes } from './slots-panes';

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
  const from = dayOf(useNow(), timeZone);
  const freeTimes = useRead(showingRulesApi.freeTimes, { listingId, from });
  const request = useWrite(showingsApi.request);
  const requestForClient = useWrite(showingsApi.requestForClient);
  const requestAsAgent = useWrite(showingsApi.requestAsAgent);
  const isForOutsider = user.role === 'agent' && !client;
  const form = useForm({
    schema: showingsApi.requestAsAgent.input,
    defaults: { slots: [] },
    async onSubmit(wish) {
      const { id, status } = await (client
        ? requestForClient({ listingId, buyerId: client.id, ...wish })
        : (isForOutsider ? requestAsAgent : request)({ listingId, ...wish }));
      toast.success(status === 'confirmed' ? 'Showing confirmed.' : 'Request sent.');
      replace(`/showing-requests/${id}`);
    },
  });

  const slots = useWatch({ control: form.control, name: 'slots' });

  return (
    <FormScreen wide title={TITLE} form={form} submitLabel="Send request">
      <SlotsPanes
        form={form}
        timeZone={timeZone}
        freeTimes={freeTimes}
        heading={
          <>
            <HomeHeading home={listing} detail={client && `For ${client.displayName}`} />
            <IconLine
              icon={ShieldCheck}
              text={`${whatIsShared(user)} The seller sees only the time and which agent comes.`}
            />
            <AnonymousVisitCaution listingId={listingId} />
          </>
        }
      >
        {client && slots[0] !== undefined && (
          <AgreementWarning buyerId={client.id} day={dayOf(slots[0], timeZone)} />
        )}
        {isForOutsider && (
          <TextField form={form} name="clientName" kind="words" label="Client's name (optional)" />
        )}
        <TextField form={form} name="note" kind="paragraph" label="Note to the agent (optional)" />
      </SlotsPanes>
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
