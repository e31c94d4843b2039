import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { rolesToInvite } from '@open-house/contract/closing-links/participant';
import type { Closing } from '@open-house/contract/closings/closing';
import { ROLES, sideOf, type Role } from '@open-house/contract/closings/roles';
import { dotted } from '@open-house/contract/core/words';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { CallButton } from '@/features/agents/agent-row';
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
  const isBuyingHere = closing.isListedHere && sideOf(closing.yourRole) === 'buying';
  const home = isBuyingHere ? { listingId: closing.listing.id } : null;
  const listingAgent = useRead(listingDetailsApi.get, home).data?.agent;
  const [sheet, setSheet] = useState<Invitee | 'roles'>();
  const close = (): void => setSheet(undefined);
  const roles = status === 'open' ? rolesToInvite(closing) : [];
  const isAgentInvited = participants.some(({ role }) => role === 'buyer_agent');
  const agent = buyersAgent ?? (isAgentInvited ? null : outsideAgent);
  const needsLink = !buyersAgent && roles.includes('buyer_agent');
  const invite = (role: Role): void =>
    setSheet({ role, ...(role === 'buyer_agent' && outsideAgent) });
  if (!agent && !listingAgent && participants.length + roles.length === 0) return null;

  return (
    <Section title="People">
      <RowGroup>
        {listingAgent && (
          <ListRow
            leading={<Avatar name={listingAgent.name} size={36} />}
            title={listingAgent.name}
            detail={ROLES.agent}
            trailing={<CallButton {...listingAgent} />}
          />
        )}
        {agent && (
          <ListRow
            leading={<Avatar name={agent.name} size={36} />}
            title={agent.name}
            detail={dotted(ROLES.buyer_agent, needsLink && 'Send them a link')}
            onPress={needsLink ? () => invite('buyer_agent') : undefined}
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
              <ListRow key={role} title={ROLES[role]} onPress={() => invite(role)} />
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
