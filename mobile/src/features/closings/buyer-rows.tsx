import { INVITATION_DAYS, type Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Output } from '@open-house/contract/core/endpoint';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

export function InviteBuyerCard({ closing }: { closing: Closing }): ReactElement {
  const inviteBuyer = useWrite(closingsApi.inviteBuyer);
  const share = useShare();
  const [invitation, setInvitation] = useState<Output<typeof closingsApi.inviteBuyer>>();
  return (
    <Card flush>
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
                  `Follow your purchase of ${closing.listing.address} on Open House. Your code is ${invitation.code}, or open ${invitation.url}`,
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
            {INVITATION_DAYS} days, and replaces any earlier code.
          </Text>
        </Sheet>
      )}
    </Card>
  );
}

export function RemoveBuyerRow({
  closingId,
  name,
}: {
  closingId: string;
  name: string;
}): ReactElement {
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
  return <ListRow icon={UserX} title="Remove the buyer" detail={name} onPress={remove} />;
}
