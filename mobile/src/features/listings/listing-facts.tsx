import { formatMoney } from '@open-house/contract/core/money';
import { formatDate } from '@open-house/contract/core/time';
import {
  pricePerSquareFoot,
  PROPERTY_TYPES,
  type Listing,
} from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const unitPrice = pricePerSquareFoot(listing);
  const facts = Object.entries({
    'Property type': PROPERTY_TYPES[listing.type],
    'Year built': listing.yearBuilt,
    'Price per sq ft': unitPrice && formatMoney(unitPrice),
    Listed: listing.status === 'draft' ? null : formatDate(listing.listedAt, listing.timeZone),
    'Condo or HOA': listing.hasHoa && 'Yes',
    Waterfront: listing.isWaterfront && 'Yes',
    'Septic system': listing.hasSeptic && 'Yes',
    'Private well': listing.hasWell && 'Yes',
    'MLS number': listing.mlsNumber,
  }).filter(([, value]) => value);

  return (
    <Card>
      <Row wrap gap={0} align="flex-start" style={{ rowGap: space(3) }}>
        {facts.map(([label, value]) => (
          <Column key={label} gap={0} style={{ width: '50%', paddingRight: space(2) }}>
            <Text size="small" color="muted">
              {label}
            </Text>
            <Text bold>{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
