import type { Input } from '@open-house/contract/core/endpoint';
import type { Page } from '@open-house/contract/core/reply';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { OwnListingCard } from '@open-house/contract/listings/listing';
import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { usePagedRead, type PagedQuery } from '@/api/queries';
import { SearchBox } from '@/ui/search-box';
import { Empty } from '@/ui/states';
import { NewListingButton } from './new-listing-button';

export type ListingFilter = Pick<Input<typeof listingsApi.mine>, 'status' | 'may' | 'isOwn'>;

interface OwnListings {
  query: PagedQuery<Page<OwnListingCard>>;
  empty: ReactElement;
  /** The box that narrows the list. Null while there is nothing to narrow. */
  finder: ReactElement | null;
}

const NONE_YET = (
  <Empty
    icon={House}
    title="No listings yet"
    hint="List a home, then open its doors."
    action={<NewListingButton />}
  />
);

export function useOwnListings({ status, ...whose }: ListingFilter): OwnListings {
  const [typed, setTyped] = useState('');
  const matching = typed.trim() || undefined;
  const isNarrowed = Boolean(matching ?? status);
  const query = usePagedRead(
    listingsApi.mine,
    { status, matching, ...whose },
    { keepPrevious: true, keepOffline: !isNarrowed },
  );
  const hasAny = isNarrowed || Boolean(query.data?.pages[0]?.items.length);
  return {
    query,
    empty: isNarrowed ? <Empty icon={SearchX} title="None of your listings match" /> : NONE_YET,
    finder: hasAny ? (
      <SearchBox
        label="Find a listing"
        placeholder="Address, city or MLS number"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
      />
    ) : null,
  };
}
