import { MAX_BUYERS, type Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Output } from '@open-house/contract/core/endpoint';
import { formatDay, MINUTE } from '@open-house/contract/core/time';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { InvitationRow } from '@/features/invitations/invitation-row';
import { InvitationSheet } from '@/features/invitations/invitation-sheet';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { useNow } from '@/ui/use-now';

const CANCELLING = {
  title: 'Cancel the unused invitations?',
  message: 'Their codes and links will stop working.',
  action: 'Cancel them',
};

export function InviteBuyerCard({ closing }: { closing: Closing }): ReactElement | null {
  const { id: closingId, listing, buyers, inviteExpiresAt } = closing;
  const confirm = useConfirm();
  const inviteBuyer = useWrite(closingsApi.inviteBuyer);
  const cancelInvites = useWrite(closingsApi.cancelInvites);
  const [invitation, setInvitation] = useState<Output<typeof closingsApi.inviteBuyer>>();
  const now = useNow(MINUTE);
  const title = buyers.length > 0 ? 'Invite another buyer' : 'Invite the buyer';
  if (buyers.length >= MAX_BUYERS) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={UserPlus}
          title={title}
          detail="Each buyer joins with a code of their own"
          onPress={() => inviteBuyer({ closingId }).then(setInvitation)}
        />
        {inviteExpiresAt && inviteExpiresAt > now && (
          <InvitationRow
            title="Waiting for a buyer to join"
            detail={`Works until ${formatDay(inviteExpiresAt, listing.timeZone)}`}
            onCancel={async () => (await confirm(CANCELLING)) && cancelInvites({ closingId })}
          />
        )}
      </RowGroup>
      {invitation && (
        <InvitationSheet
          title={title}
          invitation={invitation}
          message={`Follow your purchase of ${listing.address} on Open House.`}
          hint={
            closing.isListedHere
              ? 'If the buyer has an agent, send it through that agent.'
              : 'Send it to your client.'
          }
          onClose={() => setInvitation(undefined)}
        />
      )}
    </>
  );
}
