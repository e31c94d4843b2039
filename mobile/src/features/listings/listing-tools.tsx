import type { Listing } from '@open-house/contract/listings/listing';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { Section } from '@/ui/layout';
import { ToolTiles, type Tool } from '@/ui/tool-tiles';
import { TurnoutCard } from './turnout-card';

export function VisitorTools({ listing }: { listing: Listing }): ReactElement {
  const { id: listingId, listedBy } = listing;
  const hostsTools: Tool[] = [
    [
      FileChart,
      listedBy ? 'Report to its agent' : 'Seller report',
      `/report-builder?listingId=${listingId}`,
    ],
    [MessageSquareText, 'Text visitors', `/texting?listingId=${listingId}`],
  ];
  const agentsTools: Tool[] = [
    [CalendarClock, 'Showings', `/listings/${listingId}/showings`],
    [Megaphone, 'Offer alert', `/offer-alert?listingId=${listingId}`],
  ];
  return (
    <Section title="Visitors">
      <TurnoutCard listingId={listingId} />
      <ToolTiles tools={listedBy ? hostsTools : [...hostsTools, ...agentsTools]} />
    </Section>
  );
}

/** In the order in which a sale needs them. */
export function SellingTools({ listingId }: { listingId: string }): ReactElement {
  return (
    <Section title="The sale">
      <ToolTiles
        tools={[
          [FileCheck, 'Disclosures', `/listings/${listingId}/disclosures`],
          [Calculator, 'Net sheet', `/listings/${listingId}/net-sheet`],
          [Handshake, 'Offers', `/listings/${listingId}/offers`],
          [KeyRound, 'Closing', `/listings/${listingId}/closing`],
        ]}
      />
    </Section>
  );
}
