import type { Client } from '@open-house/contract/clients/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { newOffer, offersApi, type NewOffer } from '@open-house/contract/offers/endpoints';
import { may } from '@open-house/contract/parties/parts';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { KnownRecipients } from '@/features/link-recipients/known-recipients';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { RouteListing } from '@/features/listings/route-listing';
import { RouteClient } from '@/features/showings/route-client';
import { CheckboxField } from '@/ui/form/choice-field';
import { fillIn } from '@/ui/form/fill-in';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm, type Form } from '@/ui/form/use-form';
import { MessageScreen } from '@/ui/message-screen';
import { useScreenRouter } from '@/ui/use-screen-router';
import { TermFields } from './term-fields';

// Said of every client, since saying it only of those who did would show their visit.
const ANONYMITY =
  'If they visited anonymously, we never tie that visit to this name. Your own name on both still could.';

function TheirAgentFields({
  form,
  listingId,
}: {
  form: Form<NewOffer>;
  listingId: string;
}): ReactElement {
  const { team } = useUser();
  return (
    <>
      <KnownRecipients
        wanted={{ listingId, audience: 'buyers_agents' }}
        onPick={({ name, sendTo }) => fillIn(form, { agentName: name, sendTo })}
      />
      <TextField form={form} name="agentName" kind="words" label="Their agent (optional)" />
      <TextField
        form={form}
        name="sendTo"
        kind="email"
        autoComplete="off"
        label="That agent's email or mobile (optional)"
        hint="They get a private link to follow and revise this offer."
      />
      <CheckboxField
        form={form}
        name="isOwnBuyer"
        label={`${team ? 'I or my team' : 'I'} also act for this buyer`}
        hint="The seller sees this beside the offer."
      />
    </>
  );
}

function OfferForm({
  title,
  listing,
  client,
}: {
  title: string;
  listing: ListingDetail;
  client?: Client;
}): ReactElement {
  const listingId = listing.id;
  const isTypedIn = may(listing.yourPart, 'manage');
  const send = useWrite(offersApi.send);
  const { replace } = useScreenRouter();
  const form = useForm({
    schema: newOffer,
    defaults: { buyerId: client?.id, buyerName: client?.displayName },
    async onSubmit(offer) {
      const { id } = await send({ listingId, ...offer });
      replace(isTypedIn ? `/listings/${listingId}/offers/${id}` : `/offers/${id}`);
    },
  });
  return (
    <FormScreen
      title={title}
      wide
      form={form}
      submitLabel={isTypedIn ? 'Add the offer' : 'Send the offer'}
    >
      <TermFields form={form} listing={listing}>
        <TextField
          form={form}
          name="buyerName"
          kind="words"
          label="Buyer's name"
          hint={isTypedIn ? undefined : ANONYMITY}
        />
        {isTypedIn && <TheirAgentFields form={form} listingId={listingId} />}
      </TermFields>
    </FormScreen>
  );
}

export function NewOfferScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title}>
      <RouteListing title={title}>
        {(listing) => {
          if (!listing.takesRequests)
            return (
              <MessageScreen
                title={title}
                icon={Handshake}
                headline="This home takes no offers here"
                hint="Ask its listing agent."
              />
            );
          if (may(listing.yourPart, 'manage')) return <OfferForm title={title} listing={listing} />;
          return (
            <RouteClient title={title} question="Whose offer is it?">
              {(client) => <OfferForm title={title} listing={listing} client={client} />}
            </RouteClient>
          );
        }}
      </RouteListing>
    </VerifiedOnly>
  );
}
