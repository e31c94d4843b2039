import { formatMoney } from '@open-house/contract/core/money';
import {
  formatAddress,
  hasLeftMarket,
  isOnMarket,
  type ListingBrief,
} from '@open-house/contract/listings/listing';
import type { Activity } from '@open-house/contract/reports/report';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Users from 'lucide-react-native/icons/users';
import { Fragment, lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { YourClosings } from '@/features/closings/your-closings';
import { AnsweredConcerns } from '@/features/concerns/answered-concerns';
import { StatusBadge } from '@/features/listings/status-badge';
import { ThreadButton } from '@/features/messages/thread-button';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Divider, Row } from '@/ui/layout';
import { useHasTwoPanes } from '@/ui/panes';
import { Photo } from '@/ui/photo';
import { RouteRow } from '@/ui/route-row';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { AttendanceChart } from './attendance-chart';
import { HeadlineFigures } from './headline-figures';
import { PriceSplit } from './price-split';

// It comes with a sale's screens, or else an offer's rules would join everyone's first screen.
const OpenOffersRow = lazy(async () => ({
  default: (await import('@/features/closings/screens')).OpenOffersRow,
}));

const PADDED = { padding: space(4) };

function HomeLinks({ id, status }: ListingBrief): ReactNode {
  const links = [
    { route: `/listings/${id}/offers` as const, title: 'Offers and net sheet', icon: Handshake },
    !hasLeftMarket(status) && {
      route: `/listings/${id}/propose` as const,
      title: 'Propose open house time',
      icon: CalendarPlus,
    },
    { route: `/listings/${id}/disclosures` as const, title: 'Disclosures', icon: FileCheck },
    { route: `/listings/${id}/people` as const, title: 'Sellers and agents', icon: Users },
  ].filter((link) => link !== false);
  return links.map((row) => (
    <Fragment key={row.route}>
      <Divider />
      <RouteRow {...row} />
    </Fragment>
  ));
}

export function DashboardCard({ listing, summary }: Activity): ReactElement {
  const { line } = useColors();
  const isSplit = useHasTwoPanes();
  return (
    <Card
      flush
      role="article"
      aria-label={listing.address}
      style={isSplit && { flexDirection: 'row' }}
    >
      <Column gap={0} grow={isSplit}>
        {listing.coverPhotoId && (
          <Photo
            photoId={listing.coverPhotoId}
            size={isSplit ? 'large' : 'small'}
            style={{ aspectRatio: 2.2 }}
          />
        )}
        <Column gap={4} style={PADDED}>
          <Column gap={0}>
            <Row wrap gap={1} justify="space-between">
              <Text size="title">{formatMoney(listing.price)}</Text>
              <StatusBadge status={listing.status} />
            </Row>
            <Text size="small" color="muted">
              {formatAddress(listing)}
            </Text>
          </Column>
          {listing.status !== 'active' && <YourClosings listingId={listing.id} />}
          {isOnMarket(listing.status) && (
            <Suspense>
              <OpenOffersRow listingId={listing.id} />
            </Suspense>
          )}
          <HeadlineFigures summary={summary} />
          <Button
            role="link"
            icon={Users}
            label="Visitors and feedback"
            onPress={() => router.push(`/listings/${listing.id}/activity`)}
          />
          <ThreadButton
            label="Message my agent"
            opening={{ with: 'sellers', listingId: listing.id }}
          />
        </Column>
      </Column>
      <View style={{ minWidth: 1, minHeight: 1, backgroundColor: line }} />
      <Column gap={0} grow={isSplit}>
        <Column gap={4} justify="space-around" style={[PADDED, { flexGrow: 1 }]}>
          <PriceSplit summary={summary} />
          <Divider />
          {summary.feedbackCount > 0 && (
            <>
              <AnsweredConcerns listing={listing} summary={summary} />
              <Divider />
            </>
          )}
          <AttendanceChart summary={summary} timeZone={listing.timeZone} />
        </Column>
        <HomeLinks {...listing} />
      </Column>
    </Card>
  );
}
