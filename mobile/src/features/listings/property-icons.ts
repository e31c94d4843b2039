import type { PropertyType } from '@open-house/contract/listings/listing';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Houses from 'lucide-react-native/icons/houses';
import Trees from 'lucide-react-native/icons/trees';
import type { IconType } from '@/ui/icon';

export const PROPERTY_ICONS: Record<PropertyType, IconType> = {
  single: House,
  condo: Building,
  multi: Houses,
  land: Trees,
};
