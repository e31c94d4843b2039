import { formatMoney } from '@open-house/contract/core/money';
import { formatAddress } from '@open-house/contract/listings/listing';
import type { Activity } from '@open-house/contract/reports/report';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactElement } from 'react';
import { StatusBadge } from '@/features/listings/status-badge';
import { Card } from '@/ui/card';
import { Column, Divider, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { RouteRow } from '@/ui/route-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { AttendanceChart } from './attendance-chart';
import { HeadlineFigures } from './headline-figures';
import { PriceSplit } from './price-split';

const LINKS = [
  { screen: 'activity', title: 'Visitors and feedback', icon: Users },
  {
    screen: 'propose',
    title: 'Propose open house time',
    icon: CalendarPlus,
    onlyWhile: ['draft', 'active', 'under_offer'],
  },
  { screen: 'closing', title: 'Closing', icon: KeyRound, onlyWhile: ['under_offer', 'closed'] },
  { screen: 'disclosures', title: 'Disclosures', icon: FileCheck },
];

export function DashboardCard({ listing, summary }: Activity): ReactElement {
  const links = LINKS.filter(({ onlyWhile }) => onlyWhile?.includes(listing.status) ?? true);
  return (
    <Card flush role="article" aria-label={listing.address}>
      {listing.coverPhotoId && (
        <Photo photoId={listing.coverPhotoId} style={{ aspectRatio: 2.2 }} />
      )}
      <Column gap={4} style={{ padding: space(4) }}>
        <Column gap={0}>
          <Row>
            <Text size="title" grow>
              {formatMoney(listing.price)}
            </Text>
            <StatusBadge status={listing.status} />
          </Row>
          <Text size="small" color="muted">
            {formatAddress(listing)}
          </Text>
        </Column>
        <HeadlineFigures summary={summary} />
        <Divider />
        <PriceSplit summary={summary} />
        <Divider />
        <AttendanceChart summary={summary} timeZone={listing.timeZone} />
      </Column>
      {links.map(({ screen, title, icon }) => (
        <Fragment key={screen}>
          <Divider />
          <RouteRow title={title} icon={icon} route={`/listings/${listing.id}/${screen}`} />
        </Fragment>
      ))}
    </Card>
  );
}
