import { usualOpenHouse } from '@open-house/contract/events/days';
import { hasLeftMarket, type ListingBrief } from '@open-house/contract/listings/listing';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { OffTheMarket } from '@/features/events/off-the-market';
import { SpanFields } from '@/features/events/span-fields';
import { HomeHeading } from '@/features/listings/home-heading';
import { RouteListing } from '@/features/listings/route-listing';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';

const TITLE = 'Propose open house time';

function ProposeForm({ listing }: { listing: ListingBrief }): ReactElement {
  const { goBack } = useScreenRouter();
  const propose = useWrite(proposalsApi.propose);
  const form = useForm({
    schema: proposalsApi.propose.input,
    defaults: usualOpenHouse(useNow(), listing.timeZone),
    async onSubmit(proposal) {
      await propose({ listingId: listing.id, ...proposal });
      toast.success("Sent. You'll hear as soon as your agent answers.");
      goBack();
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Send to my agent">
      <HomeHeading home={listing} />
      <SpanFields form={form} timeZone={listing.timeZone} offersWeekends />
      <TextField
        form={form}
        name="note"
        kind="paragraph"
        label="Note (optional)"
        hint="The open house is published once your agent accepts."
      />
    </FormScreen>
  );
}

export function ProposeScreen(): ReactElement {
  return (
    <RouteListing title={TITLE}>
      {(listing) => {
        if (listing.yourPart !== 'seller') return <Redirect href={`/listings/${listing.id}`} />;
        if (hasLeftMarket(listing.status)) return <OffTheMarket title={TITLE} listing={listing} />;
        return <ProposeForm listing={listing} />;
      }}
    </RouteListing>
  );
}
