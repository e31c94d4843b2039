import { formatMoney } from '@open-house/contract/core/money';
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
import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space, useColors, useIsWide } from '@/ui/theme';

/** Three fit across a phone. With more, or with larger text, the table scrolls. */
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

/** Each cell repeats the label, so that it stays in view however far the table is scrolled. */
function TermRow({ label, cells, differs }: ComparisonRow): ReactElement {
  const { line, ground } = useColors();
  return (
    <Row
      role="row"
      gap={0}
      align="stretch"
      style={[styles.row, { borderColor: line }, !differs && { backgroundColor: ground }]}
    >
      {cells.map((cell, index) => (
        <Column key={index} role="cell" gap={0} style={styles.column}>
          <View style={styles.cell}>
            <Text size="caption" color={differs ? 'warning' : 'muted'}>
              {differs ? `≠\u00a0${label}` : label}
            </Text>
            <Text size="small" bold={differs}>
              {cell}
            </Text>
          </View>
        </Column>
      ))}
    </Row>
  );
}

export function OffersTable({ offers }: { offers: Offer[] }): ReactElement {
  const best = highestNet(offers);
  const narrowest = NARROWEST_COLUMN[useIsWide() ? 'wide' : 'phone'];
  const width = offers.length * narrowest * useWindowDimensions().fontScale;
  return (
    <Column gap={2}>
      <Card flush>
        <ScrollView horizontal contentContainerStyle={styles.fill}>
          <View role="table" aria-label="Offers side by side" style={[styles.fill, { width }]}>
            <Row role="row" gap={0} align="stretch">
              {offers.map((offer) => (
                <Heading key={offer.id} offer={offer} isBest={offer === best} />
              ))}
            </Row>
            {compareOffers(offers).map((row) => (
              <TermRow key={row.label} {...row} />
            ))}
          </View>
        </ScrollView>
      </Card>
      {offers.length > 1 && (
        <IconLine icon={EqualNot} text="marks what differs between the offers." />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { borderTopWidth: 1 },
  column: { flex: 1 },
  heading: { flexGrow: 1, paddingLeft: space(2), paddingVertical: space(3) },
  status: { flexGrow: 1, marginBottom: space(2) },
  cell: { padding: space(2) },
});
