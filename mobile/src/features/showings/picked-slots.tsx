import { formatDay, formatMoment, formatTime } from '@open-house/contract/core/time';
import { MAX_SLOTS } from '@open-house/contract/showings/request-rules';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import type { SlotsProps } from './slot-picker';

/** A place for each pick, filled or not, so that picking moves nothing. A tap takes one back. */
export function PickedSlots({ timeZone, slots, onChange }: SlotsProps): ReactElement {
  const { actionSoft, outline } = useColors();
  const places = Array.from({ length: MAX_SLOTS }, (_, index) => slots[index]);
  return (
    <Row gap={2} align="stretch">
      {places.map((slot, index) =>
        slot ? (
          <Tappable
            key={slot}
            aria-label={`Remove ${formatMoment(slot, timeZone)}`}
            onPress={() => onChange(slots.filter((other) => other !== slot))}
            style={[styles.place, { backgroundColor: actionSoft, borderColor: actionSoft }]}
          >
            <Text size="caption" center color="action">
              {formatDay(slot, timeZone)}
            </Text>
            <Row gap={1} style={styles.time}>
              <Text size="small" bold center color="action">
                {formatTime(slot, timeZone)}
              </Text>
              <Icon of={X} size={14} color="action" />
            </Row>
          </Tappable>
        ) : (
          <View key={index} style={[styles.place, styles.open, { borderColor: outline }]}>
            <Text size="caption" center color="muted">
              {index === 0 ? 'First choice' : 'Optional'}
            </Text>
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    minHeight: space(13),
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space(1),
    borderWidth: 1,
    borderRadius: radius.control,
  },
  time: { maxWidth: '100%' },
  open: { borderStyle: 'dashed' },
});
