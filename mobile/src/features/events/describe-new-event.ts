import type { ListingBrief } from '@open-house/contract/listings/listing';

export function describeNewEvent({ status }: Pick<ListingBrief, 'status'>): string {
  return status === 'draft'
    ? 'Saved. The listing is still a draft, so buyers cannot see it yet.'
    : 'Published. Now invite people.';
}
