import { lazyScreen } from '@/ui/lazy-screen';

// The form's coordinates are only ever those of "I'm at the property".
export const NOT_PINNED = { lat: null, lng: null };

export const ListingForm = lazyScreen(
  import('./listing-form').then((loaded) => loaded.ListingForm),
);
