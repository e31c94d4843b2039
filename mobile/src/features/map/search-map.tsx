import { mapApi, type Pin } from '@open-house/contract/map/endpoints';
import {
  centerOf,
  pointInView,
  readBounds,
  scaleBounds,
  spanOf,
  writeCoordinates,
} from '@open-house/contract/map/geometry';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { ANYWHERE } from '@open-house/contract/search/place';
import Lasso from 'lucide-react-native/icons/lasso';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '@/api/queries';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';
import { BaseMap } from './base-map';
import { DrawPad } from './draw-pad';
import { HomesAtPin } from './homes-at-pin';
import type { MapMarker } from './map-props';
import { PricePin } from './price-pin';
import { useSearchView } from './use-search-view';

/** In degrees. No zoom draws such homes apart. */
const ONE_BUILDING = 0.0005;

export interface SearchMapProps {
  search: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onFail: () => void;
  /** Floats at the foot of the map. */
  children?: ReactNode;
}

export function SearchMap({ search, onChange, onFail, children }: SearchMapProps): ReactElement {
  const { frame, view, onMove, goTo } = useSearchView(search, onChange);
  const [isDrawing, setDrawing] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const inView = view ? { ...search, bounds: search.bounds ?? view } : null;
  const { data, isError } = useRead(mapApi.pins, inView, { keepPrevious: true });
  const pins = data?.items ?? [];
  const shown = view ? readBounds(view) : frame;

  function markerOf(pin: Pin): MapMarker {
    const around = readBounds(pin.bounds);
    const onPress = (): void =>
      spanOf(around) < ONE_BUILDING ? setChosen(pin.bounds) : goTo(scaleBounds(around, 1.6));
    const pricePin = <PricePin pin={pin} isChosen={pin.bounds === chosen} onPress={onPress} />;
    return { id: pin.bounds, at: centerOf(around), view: pricePin, onPress };
  }

  function searchWithin(corners: [number, number][]): void {
    const area = writeCoordinates(corners.flatMap((corner) => pointInView(shown, ...corner)));
    setDrawing(false);
    onChange({ ...ANYWHERE, bounds: null, area });
  }

  function news(): ReactNode {
    if (isDrawing) return <Notice interrupts text="Draw around where you want to live." />;
    if (isError) return <Notice tone="warning" text="The homes here couldn't be loaded." />;
    if (data && pins.length === 0)
      return <Notice text="No homes match here. Zoom out, or widen your search." />;
    return (
      pins.some(({ bounds }) => bounds === chosen) && (
        <HomesAtPin search={{ ...search, bounds: chosen }} onClose={() => setChosen(undefined)} />
      )
    );
  }

  return (
    <View style={{ flex: 1 }}>
      <BaseMap {...{ frame, onMove, onFail }} area={search.area} markers={pins.map(markerOf)} />
      {isDrawing && <DrawPad onDrawn={searchWithin} />}
      <View style={[styles.over, styles.draw]}>
        <Chip
          icon={Lasso}
          label="Draw"
          isOn={isDrawing}
          disabled={!view}
          onPress={() => setDrawing(!isDrawing)}
        />
      </View>
      <Column gap={2} style={[styles.over, styles.zoom]}>
        <IconButton
          raised
          repeats
          label="Zoom in"
          icon={Plus}
          onPress={() => goTo(scaleBounds(shown, 0.5))}
        />
        <IconButton
          raised
          repeats
          label="Zoom out"
          icon={Minus}
          onPress={() => goTo(scaleBounds(shown, 2))}
        />
      </Column>
      <Column align="center" style={[styles.over, styles.foot]}>
        {news()}
        {children}
      </Column>
    </View>
  );
}

const EDGE = space(3);

const styles = StyleSheet.create({
  over: { position: 'absolute', pointerEvents: 'box-none' },
  draw: { top: EDGE, left: EDGE },
  zoom: { top: EDGE, right: EDGE },
  // Above the credit that the map's makers are owed.
  foot: { left: EDGE, right: EDGE, bottom: space(7) },
});
