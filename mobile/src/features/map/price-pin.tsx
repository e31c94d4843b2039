import { formatMoney } from '@open-house/contract/core/money';
import { countOf } from '@open-house/contract/core/words';
import type { Pin } from '@open-house/contract/map/endpoints';
import { formatRoughly } from '@open-house/contract/map/format-roughly';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { MIN_TARGET, radius, space, useColors } from '@/ui/theme';

interface PricePinProps {
  pin: Pin;
  isChosen: boolean;
  onPress: () => void;
}

/** One home's price, or the number of several. */
export function PricePin({
  pin: { count, lowestPrice },
  isChosen,
  onPress,
}: PricePinProps): ReactElement {
  const { action, surface, outline } = useColors();
  const isFilled = isChosen || count > 1;
  const look = isFilled
    ? { backgroundColor: action, borderColor: surface }
    : { backgroundColor: surface, borderColor: outline };
  return (
    <Tappable
      aria-label={`${count > 1 ? `${countOf(count, 'home')} from` : 'Home at'} ${formatMoney(lowestPrice)}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, count > 1 && styles.disc, look]}>
        <Text size="caption" bold numberOfLines={1} color={isFilled ? 'onAction' : 'text'}>
          {count > 1 ? formatRoughly(count) : `$${formatRoughly(Number(lowestPrice))}`}
        </Text>
      </View>
    </Tappable>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...CENTERED, minWidth: MIN_TARGET, minHeight: MIN_TARGET },
  pill: {
    ...CENTERED,
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: radius.pill,
    borderWidth: 1,
    boxShadow: '0 1px 3px #00000040',
  },
  disc: { minWidth: space(9), minHeight: space(9), borderWidth: 2 },
});
