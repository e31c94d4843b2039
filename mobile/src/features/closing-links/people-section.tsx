import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { rolesToInvite } from '@open-house/contract/closing-links/participant';
import type { Closing } from '@open-house/contract/closings/closing';
import { ROLES } from '@open-house/contract/closings/roles';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Avatar } from '@/ui/avatar';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { LinkSheet, type Invitee } from './link-sheet';
import { ParticipantRow } from './participant-row';

export function PeopleSection({ closing }: { closing: Closing }): ReactElement | null {
  const { id: closingId, status, buyersAgent, outsideAgent } = closing;
  const participants =
    useRead(closingLinksApi.participants, { closingId }).data?.participants ?? [];
  const [sheet, setSheet] = useState<Invitee | 'roles'>();
  const close = (): void => setSheet(undefined);
  const roles = status === 'open' ? rolesToInvite(closing) : [];
  const isAgentInvited = participants.some(({ role }) => role === 'buyer_agent');
  const agent = buyersAgent ?? (isAgentInvited ? null : outsideAgent);
  if (!agent && participants.length + roles.length === 0) return null;

  return (
    <Section title="People">
      <RowGroup>
        {agent && (
          <ListRow
            leading={<Avatar name={agent.name} size={36} />}
            title={agent.name}
            detail={ROLES.buyer_agent}
          />
        )}
        {participants.map((participant) => (
          <ParticipantRow
            key={participant.id}
            closing={closing}
            participant={participant}
            onRelink={() => setSheet(participant)}
          />
        ))}
        {roles.length > 0 && (
          <ListRow
            icon={Link}
            title="Invite an attorney or lender"
            detail="By private link, with no account"
            onPress={() => setSheet('roles')}
          />
        )}
      </RowGroup>
      {sheet === 'roles' && (
        <Sheet title="Who is it?" onClose={close}>
          <RowGroup>
            {roles.map((role) => (
              <ListRow
                key={role}
                title={ROLES[role]}
                onPress={() => setSheet({ role, ...(role === 'buyer_agent' && outsideAgent) })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {sheet && sheet !== 'roles' && (
        <LinkSheet closing={closing} invitee={sheet} onClose={close} />
      )}
    </Section>
  );
}
