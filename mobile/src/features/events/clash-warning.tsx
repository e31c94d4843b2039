import type { Clash } from '@open-house/contract/calendar/clash';
import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { formatSpan } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Notice } from '@/ui/notice';

const WORDS: Record<Clash['kind'], string> = {
  hosting: "You're hosting at",
  client: 'Your client has a showing at',
  tour: "You're on a tour that starts at",
  blocked: 'Showings are blocked at',
};

interface ClashWarningProps {
  listing: ListingBrief;
  /** As far as it has been filled in. */
  span: Partial<Span>;
  /** Left out, the reader. */
  hostId?: string | null;
  exceptEventId?: string;
}

export function ClashWarning({
  listing,
  span: { start, end },
  hostId,
  exceptEventId,
}: ClashWarningProps): ReactElement | null {
  const ownId = useUser().id;
  const words = (hostId ?? ownId) === ownId ? WORDS : { ...WORDS, hosting: 'The host is at' };
  const isWhole = start && end && start < end;
  const { data } = useRead(
    calendarApi.clashes,
    isWhole ? { listingId: listing.id, start, end, hostId, exceptEventId } : null,
  );
  if (!data?.clashes.length) return null;
  // All in this home's zone, so that they compare with the time on screen.
  const lines = data.clashes.map(
    (clash) => `${words[clash.kind]} ${clash.address}, ${formatSpan(clash, listing.timeZone)}.`,
  );
  return <Notice tone="warning" title="This time has a conflict" text={lines.join('\n')} />;
}
