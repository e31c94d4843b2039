import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

/** In place of a form for a new time, which would be refused only once it was filled in. */
export function OffTheMarket({
  title,
  listing,
}: {
  title: string;
  listing: ListingBrief;
}): ReactElement {
  return (
    <Screen title={title}>
      <HomeHeading home={listing} />
      <Notice
        tone="warning"
        text={`${OFF_THE_MARKET.message} It can have events again once its listing is active.`}
      />
    </Screen>
  );
}
