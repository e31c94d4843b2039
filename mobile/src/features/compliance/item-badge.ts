import {
  ITEM_STATUSES,
  type ComplianceItem,
  type ItemStatus,
} from '@open-house/contract/compliance/item';
import { dotted } from '@open-house/contract/core/words';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Minus from 'lucide-react-native/icons/minus';
import PenOff from 'lucide-react-native/icons/pen-off';
import type { IconType } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export interface Look {
  icon: IconType;
  tone: Tone;
}

const TO_DO = { icon: FileText, tone: 'neutral' } as const;
const UNDER_WAY = { icon: Clock, tone: 'warning' } as const;
const DONE = { icon: Check, tone: 'positive' } as const;
const SET_ASIDE = { icon: Minus, tone: 'neutral' } as const;

const STATUS_LOOKS: Record<ItemStatus, Look> = {
  not_delivered: TO_DO,
  not_posted: TO_DO,
  with_visitors: UNDER_WAY,
  in_packet: UNDER_WAY,
  awaiting: UNDER_WAY,
  acknowledged: DONE,
  declined: { icon: PenOff, tone: 'warning' },
  posted: DONE,
  sent_by_lender: DONE,
  not_applicable: SET_ASIDE,
  no_longer_listed: SET_ASIDE,
};

/** How an item's status is drawn and worded. */
export function badgeOf({ status, acknowledgedBy }: ComplianceItem): Look & { label: string } {
  const tally =
    ['with_visitors', 'in_packet'].includes(status) &&
    acknowledgedBy.length > 0 &&
    `${acknowledgedBy.length} acknowledged`;
  return { ...STATUS_LOOKS[status], label: dotted(ITEM_STATUSES[status], tally) };
}
