import type { EntryKind } from '@open-house/contract/calendar/entry';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Route from 'lucide-react-native/icons/route';
import type { IconType } from '@/ui/icon';

export const ENTRY_ICONS: Record<EntryKind, IconType> = {
  open_house: DoorOpen,
  showing: KeyRound,
  tour: Route,
  deadline: Flag,
};
