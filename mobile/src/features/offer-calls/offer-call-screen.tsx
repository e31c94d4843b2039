import type { ListingBrief } from '@open-house/contract/listings/listing';
import { offerCallsApi, type OfferCall } from '@open-house/contract/offer-calls/endpoints';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { HomeTimeField } from '@/features/events/home-time-field';
import { HomeHeading } from '@/features/listings/home-heading';
import { OwnListing } from '@/features/listings/own-listing';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { LoadedScreen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

const LIFT = {
  title: 'Lift the deadline?',
  message: 'Everyone who follows this home is told. The offers that you have stay.',
  action: 'Lift it',
};

interface CallFormProps {
  title: string;
  listing: ListingBrief;
  call: OfferCall | null;
}

function CallForm({ title, listing, call }: CallFormProps): ReactElement {
  const { id: listingId, timeZone, status } = listing;
  const [save, cancel] = [useWrite(offerCallsApi.save), useWrite(offerCallsApi.cancel)];
  const confirm = useConfirm();
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: offerCallsApi.save.input,
    saved: call ?? {},
    async onSubmit(typed) {
      await save({ listingId, ...typed });
      toast.success(
        typed.deadline === call?.deadline ? 'Saved.' : 'The deadline is on its way to everyone.',
      );
      goBack();
    },
  });

  async function lift(): Promise<void> {
    if (!(await confirm(LIFT))) return;
    await cancel({ listingId });
    goBack();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={call ? 'Save changes' : 'Announce the deadline'}
    >
      <HomeHeading home={listing} />
      <HomeTimeField form={form} name="deadline" label="Offers are due" timeZone={timeZone} />
      <TextField
        form={form}
        name="instructions"
        kind="paragraph"
        label="Instructions (optional)"
        hint="What to include and where to send it. Anyone can read this on the home's page."
      />
      <Card>
        <IconLine
          icon={Search}
          text={
            status === 'active'
              ? 'The home stays active and in search.'
              : 'The home stays under offer, and out of search, until you make it active.'
          }
        />
        <IconLine
          icon={Bell}
          text="Each visitor, showing agent and follower hears once, anonymous ones too, and again only if the deadline changes."
        />
        <IconLine
          icon={Eye}
          text="Agree the deadline with the seller first. They see each offer as soon as it comes."
        />
      </Card>
      {call && <Button kind="quiet" label="Lift the deadline" onPress={lift} />}
    </FormScreen>
  );
}

export function OfferCallScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(offerCallsApi.get, { listingId });
  return (
    <OwnListing title={title} rightFor={() => 'manage'}>
      {(listing) => (
        <LoadedScreen title={title} query={query}>
          {({ call }) => <CallForm title={title} listing={listing} call={call} />}
        </LoadedScreen>
      )}
    </OwnListing>
  );
}
