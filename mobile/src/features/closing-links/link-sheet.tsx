import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import type { Participant } from '@open-house/contract/closing-links/participant';
import type { Closing } from '@open-house/contract/closings/closing';
import { ROLES, sideOf, type Role } from '@open-house/contract/closings/roles';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { NewLinkSheet } from '@/features/private-links/new-link-sheet';

export type Invitee = Pick<Participant, 'role'> & Partial<Participant>;

function explain(role: Role, { yourRole }: Closing): string {
  const sees =
    "They need no account. They see the price, the contract's dates and their side's steps";
  if (role === 'lender')
    return `${sees}, and enter the loan's dates. Their only files are those on the loan's steps and deposits.`;
  const files =
    sideOf(role) === sideOf(yourRole)
      ? "all of your side's files"
      : 'only files that are shared with both sides';
  return `${sees}, with ${files}.`;
}

interface LinkSheetProps {
  closing: Closing;
  invitee: Invitee;
  onClose: () => void;
}

export function LinkSheet({
  closing,
  invitee: { role, name, sendTo },
  onClose,
}: LinkSheetProps): ReactElement {
  const invite = useWrite(closingLinksApi.invite);
  return (
    <NewLinkSheet
      label={`Invite the ${ROLES[role].toLowerCase()}`}
      explanation={explain(role, closing)}
      known={name ? undefined : { closingId: closing.id, role }}
      defaults={{ recipient: name, sendTo }}
      issue={(request) => invite({ ...request, closingId: closing.id, role })}
      onClose={onClose}
    />
  );
}
