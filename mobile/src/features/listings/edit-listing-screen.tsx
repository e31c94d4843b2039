import { formatMoney } from '@open-house/contract/core/money';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { rightToEdit, type Listing } from '@open-house/contract/listings/listing';
import { listingInput, type ListingInput } from '@open-house/contract/listings/listing-input';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ListingForm, NOT_PINNED } from './lazy-listing-form';
import { OwnListing } from './own-listing';

const TITLE = 'Edit listing';

function changesFrom(before: ListingInput, after: ListingInput): Partial<ListingInput> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof ListingInput]),
    ),
  );
}

function EditForm({ listing }: { listing: Listing }): ReactElement {
  const { goBack } = useScreenRouter();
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
      title={TITLE}
      submitLabel="Save changes"
      defaults={{
        ...opened,
        price: formatMoney(opened.price),
        yearlyTaxes: opened.yearlyTaxes && formatMoney(opened.yearlyTaxes),
        monthlyFees: opened.monthlyFees && formatMoney(opened.monthlyFees),
      }}
      onSave={save}
    />
  );
}

export function EditListingScreen(): ReactElement {
  return (
    <OwnListing title={TITLE} rightFor={rightToEdit}>
      {(listing) => <EditForm listing={listing} />}
    </OwnListing>
  );
}
