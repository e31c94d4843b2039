import { formatSpan, formatTime } from '@open-house/contract/core/time';
import type { ListingCard } from '@open-house/contract/listings/listing';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { IconLine } from '@/ui/icon-line';
import { useNow } from '@/ui/use-now';

export function NextOpenHouse({ nextOpenHouse, timeZone }: ListingCard): ReactElement | null {
  const now = useNow();
  if (!nextOpenHouse || nextOpenHouse.end <= now) return null;
  const when =
    nextOpenHouse.start <= now
      ? `now, until ${formatTime(nextOpenHouse.end, timeZone)}`
      : formatSpan(nextOpenHouse, timeZone);
  return <IconLine icon={DoorOpen} color="action" text={`Open ${when}`} />;
}
