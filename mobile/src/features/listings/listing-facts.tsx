import { formatMoney } from '@open-house/contract/core/money';
import { formatDate } from '@open-house/contract/core/time';
import {
  pricePerSquareFoot,
  PROPERTY_TYPES,
  type Listing,
} from '@open-house/contract/listings/listing';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import Fence from 'lucide-react-native/icons/fence';
import Hammer from 'lucide-react-native/icons/hammer';
import Hash from 'lucide-react-native/icons/hash';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Icon, type IconType } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsCramped, useIsWide } from '@/ui/theme';
import { PROPERTY_ICONS } from './property-icons';

type Fact = [icon: IconType, label: string, value: string | number | false | null];

function factsOf(listing: Listing): Fact[] {
  const { type, status, listedAt, timeZone } = listing;
  const unitPrice = pricePerSquareFoot(listing);
  const facts: Fact[] = [
    [PROPERTY_ICONS[type], 'Property type', PROPERTY_TYPES[type]],
    [Hammer, 'Year built', listing.yearBuilt],
    [Ruler, 'Price per sq ft', unitPrice && formatMoney(unitPrice)],
    [Signpost, 'Listed', status !== 'draft' && formatDate(listedAt, timeZone)],
    [Fence, 'Condo or HOA', listing.hasHoa && 'Yes'],
    [Sailboat, 'Waterfront', listing.isWaterfront && 'Yes'],
    [Cylinder, 'Septic system', listing.hasSeptic && 'Yes'],
    [Droplet, 'Private well', listing.hasWell && 'Yes'],
    [Hash, 'MLS number', listing.mlsNumber],
  ];
  return facts.filter(([, , value]) => value);
}

export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const [isWide, isCramped] = [useIsWide(), useIsCramped()];
  const width = isCramped ? '100%' : isWide ? '33.3%' : '50%';
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: space(4), marginVertical: space(1) }}>
      {factsOf(listing).map(([icon, label, value], index, facts) => (
        <Row
          key={label}
          style={{
            width,
            minWidth: space(36),
            paddingRight: space(1),
            flexGrow: index === facts.length - 1 ? 1 : 0,
          }}
        >
          <Icon of={icon} size={22} color="action" />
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
