import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { NET_TO_SELLER } from '@open-house/contract/net-sheets/net-sheet';
import {
  compareOffers,
  highestNet,
  type ComparisonRow,
} from '@open-house/contract/offer-comparisons/comparison';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { OFFER_STATUSES } from '@open-house/contract/offers/status';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space, useColors, useIsWide } from '@/ui/theme';

/** With more, or with larger text, the table scrolls. */
const ACROSS_A_PHONE = 3;
const NARROWEST_COLUMN = { phone: space(29), wide: space(40) };

function Heading({ offer, isBest }: { offer: Offer; isBest: boolean }): ReactElement {
  const { actionSoft } = useColors();
  return (
    <View role="columnheader" style={[styles.column, isBest && { backgroundColor: actionSoft }]}>
      <Tappable
        role="link"
        style={styles.heading}
        onPress={() => router.push(`/listings/${offer.listing.id}/offers/${offer.id}`)}
      >
        <Row gap={0}>
          <Text size="title">{nameOf(offer)}</Text>
          <Icon of={ChevronRight} size={18} color="muted" />
        </Row>
        <Text size="caption" color="muted" style={styles.status}>
          {OFFER_STATUSES[offer.status]}
        </Text>
        <Text size="caption" bold={isBest} color={isBest ? 'action' : 'muted'}>
          {isBest ? 'Highest net' : NET_TO_SELLER}
        </Text>
        <Text size={useIsWide() ? 'title' : 'body'} bold color="action">
          {formatMoney(offer.netToSeller)}
        </Text>
      </Tappable>
    </View>
  );
}

/** In a table that scrolls, the label comes again and each cell has its letter. */
function TermRow({
  row: { label, cells, differs },
  offers,
}: {
  row: ComparisonRow;
  offers: Offer[];
}): ReactElement {
  const { line, ground } = useColors();
  const spans = offers.flatMap((_, index) =>
    index % ACROSS_A_PHONE === 0 ? Math.min(ACROSS_A_PHONE, offers.length - index) : [],
  );
  return (
    <View
      role="row"
      style={[styles.row, { borderColor: line }, !differs && { backgroundColor: ground }]}
    >
      <Row role="rowheader" gap={0}>
        {spans.map((span, index) => (
          <View key={index} aria-hidden={index > 0} style={{ flex: span }}>
            <Text size="caption" color="muted" style={styles.inset}>
              {dotted(label, !differs && offers.length > 1 && 'same')}
            </Text>
          </View>
        ))}
      </Row>
      <Row gap={0} align="flex-start">
        {offers.map(({ id, letter }, index) => (
          <View key={id} role="cell" style={styles.column}>
            <Text size="small" bold={differs} style={styles.inset}>
              {offers.length > ACROSS_A_PHONE && (
                <Text size="caption" color="muted">{`${letter} `}</Text>
              )}
              {cells[index]}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

export function OffersTable({ offers }: { offers: Offer[] }): ReactElement {
  const best = highestNet(offers);
  const narrowest = NARROWEST_COLUMN[useIsWide() ? 'wide' : 'phone'];
  const width = offers.length * narrowest * useWindowDimensions().fontScale;
  return (
    <Card flush>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View role="table" aria-label="Offers side by side" style={[styles.fill, { width }]}>
          <Row role="row" gap={0} align="stretch">
            {offers.map((offer) => (
              <Heading key={offer.id} offer={offer} isBest={offer === best} />
            ))}
          </Row>
          {compareOffers(offers).map((row) => (
            <TermRow key={row.label} row={row} offers={offers} />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { borderTopWidth: 1, paddingVertical: space(2), gap: space(0.5) },
  column: { flex: 1 },
  heading: { flexGrow: 1, paddingLeft: space(2), paddingVertical: space(3) },
  status: { flexGrow: 1, marginBottom: space(2) },
  inset: { paddingHorizontal: space(2) },
});
