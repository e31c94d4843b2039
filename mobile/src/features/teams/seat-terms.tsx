import type { Seat } from '@open-house/contract/teams/team';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import type { IconType } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';

type Term = [icon: IconType, text: string];

const LISTINGS: Term = [
  House,
  "Your new listings are the team's, unless you switch that off. Everyone sees them and their events.",
];
const CLIENTS: Term[] = [
  [Lock, 'Your clients and your own contacts stay yours alone. An opt-out holds for everyone.'],
  [EyeOff, "You won't see what your clients do about a teammate's listings, even after leaving."],
];

const TERMS: Record<Seat, Term[]> = {
  lead: [
    LISTINGS,
    [UserRound, 'A lead belongs to the agent who hosted. You see them all, and can reassign one.'],
    ...CLIENTS,
  ],
  agent: [
    LISTINGS,
    [
      UserRound,
      "Leads from hosting them are yours. The team's lead sees those, and can reassign one.",
    ],
    ...CLIENTS,
    [DoorOpen, "If you leave, the team's listings, events and leads pass to its lead."],
  ],
  assistant: [
    [
      CalendarDays,
      'You prepare drafts, keep the calendar, answer showing requests and keep closing steps.',
    ],
    [Lock, 'Only agents publish listings, host and send messages.'],
    [EyeOff, 'You see no visitors, contacts or offers.'],
  ],
};

/** What taking a seat shares, said before anyone does. */
export function SeatTerms({ seat }: { seat: Seat }): ReactElement[] {
  return TERMS[seat].map(([icon, text]) => <IconLine key={text} icon={icon} text={text} />);
}
