import { homeFactsOf, type FactLabel } from '@open-house/contract/listings/home-facts';
import type { Listing } from '@open-house/contract/listings/listing';
import CarFront from 'lucide-react-native/icons/car-front';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import Fence from 'lucide-react-native/icons/fence';
import Hammer from 'lucide-react-native/icons/hammer';
import Hash from 'lucide-react-native/icons/hash';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Icon, type IconType } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsCramped, useIsWide } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { PROPERTY_ICONS } from './property-icons';

const ICONS: Record<Exclude<FactLabel, 'Property type'>, IconType> = {
  'Days listed': Signpost,
  Listed: Signpost,
  'Year built': Hammer,
  'Price per sq ft': Ruler,
  Lot: LandPlot,
  Parking: CarFront,
  Taxes: Landmark,
  Fees: Receipt,
  Neighborhood: MapPin,
  'Condo or HOA': Fence,
  Waterfront: Sailboat,
  'Septic system': Cylinder,
  'Private well': Droplet,
  'MLS number': Hash,
};

export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const [isWide, isCramped] = [useIsWide(), useIsCramped()];
  const width = isCramped ? '100%' : isWide ? '33.3%' : '50%';
  const facts = homeFactsOf(listing, useNow());
  const icons = { ...ICONS, 'Property type': PROPERTY_ICONS[listing.type] };
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: space(4), marginVertical: space(1) }}>
      {facts.map(({ label, value }, index) => (
        <Row
          key={label}
          style={{
            // Half of a phone would break a long name.
            width: label === 'Neighborhood' && !isWide ? '100%' : width,
            minWidth: space(36),
            paddingRight: space(1),
            flexGrow: index === facts.length - 1 ? 1 : 0,
          }}
        >
          <Icon of={icons[label]} size={22} color="action" />
          <Column gap={0} grow>
            <Text size="small" color="muted">
              {label}
            </Text>
            <Text bold selectable>
              {value}
            </Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}
