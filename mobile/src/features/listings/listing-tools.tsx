import type { Listing } from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Route } from '@/shell/route';
import { Card } from '@/ui/card';
import { Icon, type IconType } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsCramped } from '@/ui/theme';

type Tool = [icon: IconType, name: string, route: Route];

export function ListingTools({ listing }: { listing: Listing }): ReactElement {
  const { id: listingId, listedBy } = listing;
  const flexBasis = useIsCramped() ? '45%' : '30%';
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
    [Handshake, 'Offers', `/listings/${listingId}/offers`],
    [Calculator, 'Net sheet', `/listings/${listingId}/net-sheet`],
    [Megaphone, 'Offer alert', `/offer-alert?listingId=${listingId}`],
    [FileCheck, 'Disclosures', `/listings/${listingId}/disclosures`],
    [KeyRound, 'Closing', `/listings/${listingId}/closing`],
  ];
  return (
    <Row wrap gap={2} align="stretch">
      {[...hostsTools, ...(listedBy ? [] : agentsTools)].map(([icon, name, route]) => (
        <Card key={name} onPress={() => router.push(route)} style={[styles.tool, { flexBasis }]}>
          <Icon of={icon} color="action" />
          <Text size="small" bold center>
            {name}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space(1),
    paddingVertical: space(3),
    paddingHorizontal: space(1),
  },
});
