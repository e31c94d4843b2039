import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { priceLinesOf, type PriceLine } from '@open-house/contract/price-history/price-history';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column, Section, Spread } from '@/ui/layout';
import { Text } from '@/ui/text';

function Line({ date, what, price }: PriceLine): ReactElement {
  return (
    <Spread>
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text>{what}</Text>
        <Text size="small" color="muted">
          {date}
        </Text>
      </Column>
      <Text bold>{price}</Text>
    </Spread>
  );
}

export function PriceHistory({ listing }: { listing: ListingDetail }): ReactElement | null {
  const [latest, ...earlier] = priceLinesOf(listing);
  if (!latest) return null;
  return (
    <Section title="Price history">
      <Card>
        <Line {...latest} />
        <FirstFew items={earlier} count={3} noun="price">
          {(line) => <Line {...line} />}
        </FirstFew>
      </Card>
    </Section>
  );
}
