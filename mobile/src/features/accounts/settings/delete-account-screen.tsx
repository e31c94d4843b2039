import type { Seat } from '@open-house/contract/teams/team';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useDeleteAccount } from './use-delete-account';

const CONSUMER_OUTCOMES = {
  'What goes': [
    {
      icon: UserRound,
      title: 'Your profile',
      detail:
        'With your notifications, your consents to texts, and contacts filed from your visits.',
    },
    {
      icon: Heart,
      title: 'Your search',
      detail: 'Favorites, notes, saved searches, RSVPs and showing requests.',
    },
    {
      icon: Briefcase,
      title: 'Your links',
      detail:
        'To your agent, your household and any home that you are selling. Its listing stays up.',
    },
  ],
  'What stays': [
    {
      icon: VenetianMask,
      title: 'Visits and feedback',
      detail: 'Hosts and sellers keep them, with no name and no tie to you, in past reports too.',
    },
    {
      icon: FileText,
      title: 'Acknowledged disclosures',
      detail: "An acknowledgement that you gave by name stays in the broker's record.",
    },
  ],
};

const AGENT_OUTCOMES = {
  'What goes': [
    {
      icon: UserRound,
      title: 'Your profile',
      detail: 'With your verification, eCard and client folder.',
    },
    {
      icon: LifeBuoy,
      title: 'Your safety plan',
      detail: 'Your emergency contacts, a running timer and any open alert.',
    },
    {
      icon: House,
      title: 'Your listings',
      detail: 'They are withdrawn, unless your team or a co-agent takes them over.',
    },
    {
      icon: CalendarX,
      title: 'Your coming events',
      detail: "They are cancelled, and everyone who RSVP'd is told.",
    },
    {
      icon: Users,
      title: 'Your client links',
      detail: 'Each client is told that the link has ended.',
    },
  ],
  'What stays': [
    {
      icon: FileText,
      title: "Your sellers' records",
      detail: 'They keep past visits, feedback and the reports that you sent.',
    },
  ],
};

const TEAM_OUTCOMES: Record<Seat, string> = {
  lead: "Its longest-serving agent becomes its lead, and takes over the team's listings, events and leads that you hold. With no other agent, the team ends.",
  agent: "The team's listings, events and leads that you hold pass to its lead, and go ahead.",
  assistant: 'The drafts, events and steps that you prepared stay with the team.',
};

export function DeleteAccountScreen(): ReactElement {
  const { role, team } = useUser();
  const outcomes = role === 'agent' ? AGENT_OUTCOMES : CONSUMER_OUTCOMES;
  const deleteAccount = useDeleteAccount();
  const confirm = useConfirm();

  async function askToDelete(): Promise<void> {
    const message = "This can't be undone. You will be signed out on every device.";
    if (await confirm({ title: 'Delete your account?', message, action: 'Delete for good' }))
      await deleteAccount();
  }

  return (
    <Screen
      title="Delete account"
      footer={<Button kind="danger" label="Delete my account" onPress={askToDelete} />}
    >
      {team && <Notice title={`You leave ${team.name}`} text={TEAM_OUTCOMES[team.seat]} />}
      {Object.entries(outcomes).map(([title, rows]) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
