import { formatMoney } from '@open-house/contract/core/money';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { Listing } from '@open-house/contract/listings/listing';
import { listingInput, type ListingInput } from '@open-house/contract/listings/listing-input';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { goBack } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { ListingForm } from './listing-form';
import { OwnListing } from './own-listing';

const NEW_TITLE = 'New listing';
const EDIT_TITLE = 'Edit listing';

// The form's coordinates are only ever those of "I'm at the property".
const NOT_PINNED = { lat: null, lng: null };

export function NewListingScreen(): ReactElement {
  const create = useWrite(listingsApi.create);
  const state = useUser().agentProfile?.state;

  async function save(input: ListingInput): Promise<void> {
    const { id, status } = await create(input);
    toast.success(status === 'draft' ? 'Draft saved.' : 'Your listing is live.');
    router.replace(`/listings/${id}/manage`);
  }

  return (
    <VerifiedOnly title={NEW_TITLE}>
      <ListingForm
        asksStatus
        title={NEW_TITLE}
        submitLabel="Save listing"
        defaults={{ ...NOT_PINNED, state, type: 'single', status: 'active', photos: [] }}
        onSave={save}
      />
    </VerifiedOnly>
  );
}

function changesFrom(before: ListingInput, after: ListingInput): Partial<ListingInput> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof ListingInput]),
    ),
  );
}

function EditForm({ listing }: { listing: Listing }): ReactElement {
  const update = useWrite(listingsApi.update);
  const [opened] = useState(() =>
    listingInput.cast({ ...listing, ...NOT_PINNED }, { stripUnknown: true }),
  );

  // Only what was changed here is sent, so that a change made elsewhere meanwhile survives.
  async function save(input: ListingInput): Promise<void> {
    await update({ listingId: listing.id, ...changesFrom(opened, input) });
    toast.success('Changes saved.');
    goBack();
  }

  return (
    <ListingForm
      title={EDIT_TITLE}
      submitLabel="Save changes"
      defaults={{ ...opened, price: formatMoney(opened.price) }}
      onSave={save}
    />
  );
}

export function EditListingScreen(): ReactElement {
  return <OwnListing title={EDIT_TITLE}>{(listing) => <EditForm listing={listing} />}</OwnListing>;
}
