import { INVITATION_DAYS, type Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Output } from '@open-house/contract/core/endpoint';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

function InviteRow({ closing }: { closing: Closing }): ReactElement {
  const inviteBuyer = useWrite(closingsApi.inviteBuyer);
  const share = useShare();
  const [invitation, setInvitation] = useState<Output<typeof closingsApi.inviteBuyer>>();
  return (
    <>
      <ListRow
        icon={UserPlus}
        title="Invite the buyer"
        detail="They and their agent can follow this timeline"
        onPress={async () => setInvitation(await inviteBuyer({ closingId: closing.id }))}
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
                  `Follow your purchase of ${closing.listing.address} on Open House: ${invitation.url}`,
                )
              }
            />
          }
        >
          <Card>
            <Text size="display" center selectable>
              {invitation.code}
            </Text>
          </Card>
          <Text color="muted">
            If the buyer has an agent, send it through that agent. It works once, for{' '}
            {INVITATION_DAYS} days, and replaces any earlier code.
          </Text>
        </Sheet>
      )}
    </>
  );
}

function BuyerRow({ closingId, name }: { closingId: string; name: string }): ReactElement {
  const removeBuyer = useWrite(closingsApi.removeBuyer);
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message:
        'They and their agent lose this timeline. What they acknowledged stays in the record, but no longer counts.',
      action: 'Remove',
    });
    if (isConfirmed) await removeBuyer({ closingId });
  }
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail="Follows this timeline"
      trailing={<IconButton label="Remove the buyer" icon={UserX} color="muted" onPress={remove} />}
    />
  );
}

export function BuyerCard({ closing }: { closing: Closing }): ReactElement {
  const { id, buyerName } = closing;
  return (
    <Card flush>
      {buyerName ? <BuyerRow closingId={id} name={buyerName} /> : <InviteRow closing={closing} />}
    </Card>
  );
}
