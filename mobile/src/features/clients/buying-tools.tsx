import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Handshake from 'lucide-react-native/icons/handshake';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Row } from '@/ui/layout';
import { RouteChip } from '@/ui/route-chip';

/** What an agent does for buyers, whether or not they are linked as clients. */
export function BuyingTools(): ReactElement {
  return (
    <Row wrap gap={2}>
      <RouteChip route="/search" icon={Search} label="Find homes" />
      <RouteChip route="/showings" icon={CalendarClock} label="Your showings" />
      <RouteChip route="/offers" icon={Handshake} label="Your offers" />
    </Row>
  );
}
