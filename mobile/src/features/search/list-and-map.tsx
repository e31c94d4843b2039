import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {
  lazy,
  Suspense,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { HAS_MAPS, NO_MAP } from '@/features/map/base-map';
import type { SearchMapProps } from '@/features/map/search-map';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { contentWidth } from '@/ui/screen';
import { radius, space, useColors, useIsDesk } from '@/ui/theme';
import { toast } from '@/ui/toast';

const SearchMap = lazy<ComponentType<SearchMapProps>>(async () => ({
  default: (await import('@/features/map/search-map')).SearchMap,
}));

/** What the list must leave free at its end, for the button that floats over it. */
export const ROOM_FOR_MAP_BUTTON = space(14);

interface ListAndMapProps extends Pick<SearchMapProps, 'search' | 'onChange'> {
  /** Shown on a map that covers the list, and the list's own with it. */
  saveButton: ReactNode;
  /** The list. */
  children: ReactNode;
}

/** The map is beside the list at a desk and behind it on a phone. Where it cannot run, the list stands alone. */
export function ListAndMap({ saveButton, children, ...map }: ListAndMapProps): ReactElement {
  const { surface } = useColors();
  const isDesk = useIsDesk();
  const [isWanted, setWanted] = useState<boolean>();
  const isOpen = HAS_MAPS && (isWanted ?? isDesk);
  const coversList = isOpen && !isDesk;

  function giveUp(): void {
    if (isWanted) toast.error(NO_MAP);
    setWanted(false);
  }

  const toggle = (
    <Button
      compact
      icon={isOpen ? List : MapIcon}
      label={isOpen ? (isDesk ? 'Hide map' : 'List') : 'Map'}
      onPress={() => setWanted(!isOpen)}
      style={[styles.floating, styles.toggle]}
    />
  );
  return (
    <Row grow gap={0} align="stretch" style={isOpen && contentWidth(true)}>
      <View style={[styles.list, coversList && styles.hidden]}>{children}</View>
      {isOpen && (
        <View style={[styles.map, isDesk && styles.framed]}>
          <Suspense>
            <SearchMap {...map} onFail={giveUp}>
              <Row gap={2}>
                {toggle}
                {coversList && (
                  <View style={[styles.floating, { backgroundColor: surface }]}>{saveButton}</View>
                )}
              </Row>
            </SearchMap>
          </Suspense>
        </View>
      )}
      {HAS_MAPS && !isOpen && <View style={styles.foot}>{toggle}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1.05 },
  hidden: { display: 'none' },
  map: { flex: 1 },
  framed: {
    margin: space(4),
    marginTop: space(2),
    marginLeft: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  floating: { borderRadius: radius.pill, boxShadow: '0 2px 8px #00000040' },
  toggle: { paddingHorizontal: space(5) },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space(4),
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
