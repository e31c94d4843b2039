import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { rightToEdit } from '@open-house/contract/listings/listing';
import { scaleBounds, type Point } from '@open-house/contract/map/geometry';
import { may } from '@open-house/contract/parties/parts';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { MIN_TARGET, radius, space, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { BaseMap, HAS_MAPS, NO_MAP } from './base-map';

const NEIGHBORHOOD = 0.008;

interface OpenMapProps {
  listingId: string;
  at: Point;
  mayMove: boolean;
  onFail: () => void;
}

function OpenMap({ listingId, at, mayMove, onFail }: OpenMapProps): ReactElement {
  const { action, surface } = useColors();
  const update = useWrite(listingsApi.update);
  const [dropped, setDropped] = useState<Point>();
  const [lng, lat] = at;
  const frame = useMemo(() => scaleBounds([lng, lat, lng, lat], 1, NEIGHBORHOOD), [lng, lat]);

  async function save(point: Point): Promise<void> {
    await update({ listingId, lng: point[0], lat: point[1] });
    setDropped(undefined);
    toast.success('The pin has moved.');
  }

  const view = (
    <View
      role="img"
      aria-label="This home"
      style={[styles.pin, { backgroundColor: action, borderColor: surface }]}
    >
      <Icon of={House} color="onAction" />
    </View>
  );
  const pin = { id: listingId, at: dropped ?? at, view, onDrop: mayMove ? setDropped : undefined };
  return (
    <Column gap={2}>
      <View style={styles.map}>
        <BaseMap isInPage frame={frame} markers={[pin]} onFail={onFail} />
      </View>
      {mayMove && (
        <Text size="small" color="muted">
          In the wrong place? Hold the pin and drag it to the door. Visitors check in by it.
        </Text>
      )}
      {dropped && (
        <Row gap={2}>
          <Button
            grow
            compact
            kind="secondary"
            label="Put it back"
            onPress={() => setDropped(undefined)}
          />
          <Button grow compact label="Save pin" onPress={() => save(dropped)} />
        </Row>
      )}
    </Column>
  );
}

/** A home's own map, where its agent can drag a wrong pin. */
export function HomeMap({ listing }: { listing: ListingDetail }): ReactElement | null {
  const [state, setState] = useState<'closed' | 'open' | 'failed'>('closed');
  const { id, lat, lng, yourPart } = listing;
  const mayMove = may(yourPart, rightToEdit(listing));
  if (!HAS_MAPS || lat === null || lng === null) return null;
  if (state === 'failed') return <Notice text={NO_MAP} />;
  return state === 'open' ? (
    <OpenMap listingId={id} at={[lng, lat]} mayMove={mayMove} onFail={() => setState('failed')} />
  ) : (
    <Button
      kind="secondary"
      compact
      icon={MapIcon}
      label={mayMove ? 'Check the pin on the map' : 'Show on the map'}
      onPress={() => setState('open')}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: space(70), borderRadius: radius.card, overflow: 'hidden' },
  pin: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
