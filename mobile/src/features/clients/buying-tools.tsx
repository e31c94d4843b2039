import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Handshake from 'lucide-react-native/icons/handshake';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ChipRail } from '@/ui/chip-rail';
import { RouteChip } from '@/ui/route-chip';

/** What an agent does for buyers, whether or not they are linked as clients. */
export function BuyingTools(): ReactElement {
  return (
    <ChipRail>
      <RouteChip route="/search" icon={Search} label="Find homes" />
      <RouteChip route="/showings" icon={CalendarClock} label="Showings" />
      <RouteChip route="/offers" icon={Handshake} label="Offers" />
    </ChipRail>
  );
}
