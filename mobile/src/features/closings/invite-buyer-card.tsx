import type { Closing } from '@open-house/contract/closings/closing';
import { INVITATION_DAYS } from '@open-house/contract/invitations/invitation';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Output } from '@open-house/contract/core/endpoint';
import { formatDay, MINUTE } from '@open-house/contract/core/time';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { useShare } from '@/ui/use-share';

const NEW_CODE = {
  title: 'Make a new invitation?',
  message: 'The code and link that you made before will stop working.',
  action: 'Make a new one',
};

export function InviteBuyerCard({ closing }: { closing: Closing }): ReactElement {
  const { id: closingId, listing, inviteExpiresAt } = closing;
  const confirm = useConfirm();
  const inviteBuyer = useWrite(closingsApi.inviteBuyer);
  const share = useShare();
  const [invitation, setInvitation] = useState<Output<typeof closingsApi.inviteBuyer>>();
  const now = useNow(MINUTE);
  const isInvited = inviteExpiresAt && inviteExpiresAt > now;

  async function invite(): Promise<void> {
    if (!isInvited || (await confirm(NEW_CODE))) setInvitation(await inviteBuyer({ closingId }));
  }

  return (
    <Card flush>
      <ListRow
        icon={UserPlus}
        title={isInvited ? 'Waiting for the buyer to join' : 'Invite the buyer'}
        detail={
          isInvited
            ? `The invitation works until ${formatDay(inviteExpiresAt, listing.timeZone)}`
            : 'They and their agent can follow this timeline'
        }
        onPress={invite}
      />
      {invitation && (
        <Sheet
          title="Invite the buyer"
          onClose={() => setInvitation(undefined)}
          footer={
            <Button
              icon={Share}
              label="Share the invitation"
              onPress={() =>
                share(
                  `Follow your purchase of ${listing.address} on Open House. Your code is ${invitation.code}, or open ${invitation.url}`,
                )
              }
            />
          }
        >
          <Card>
            <ShortCode large code={invitation.code} />
          </Card>
          <Text color="muted">
            If the buyer has an agent, send it through that agent. It works once, for{' '}
            {INVITATION_DAYS} days.
          </Text>
        </Sheet>
      )}
    </Card>
  );
}
