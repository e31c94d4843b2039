import type { Output } from '@open-house/contract/core/endpoint';
import { formatDay } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

function Invitation({ listing }: { listing: ListingDetail }): ReactElement {
  const invite = useWrite(listingsApi.inviteSeller);
  const share = useShare();
  const { serverUrl } = useDevice();
  const [invitation, setInvitation] = useState<Output<typeof listingsApi.inviteSeller>>();

  if (!invitation) {
    const { invitedUntil } = listing;
    return (
      <Card>
        <Text color="muted">
          {invitedUntil
            ? `Your invitation works until ${formatDay(invitedUntil)}, and hasn't been used yet. A new code would end it.`
            : 'Once linked, the seller sees visits and feedback as they come in.'}
        </Text>
        <Button
          kind="secondary"
          compact
          icon={UserPlus}
          label={invitedUntil ? 'Make a new code' : 'Invite the seller'}
          onPress={async () => setInvitation(await invite({ listingId: listing.id }))}
        />
      </Card>
    );
  }

  const { code, expiresAt } = invitation;
  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
  const message = `Follow the sale of ${listing.address} on Open House. Your code is ${spaced}, or open ${serverUrl}/seller-invite?code=${code}`;
  return (
    <Card>
      <ShortCode large code={spaced} />
      <Text size="small" color="muted" center>
        Give this code to the seller only. It works once, until {formatDay(expiresAt)}.
      </Text>
      <Button compact icon={Share} label="Send the link" onPress={() => share(message)} />
    </Card>
  );
}

export function SellerCard({ listing }: { listing: ListingDetail }): ReactElement {
  const unlinkSeller = useWrite(listingsApi.unlinkSeller);
  const confirm = useConfirm();
  const { sellerName } = listing;
  if (sellerName === null) return <Invitation listing={listing} />;

  async function unlink(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Unlink ${sellerName}?`,
      message: "They will no longer see this home's visits, feedback or reports.",
      action: 'Unlink the seller',
    });
    if (isConfirmed) await unlinkSeller({ listingId: listing.id });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={sellerName} />}
        title={sellerName}
        detail="Sees visits and feedback"
        trailing={<Button kind="quiet" compact label="Unlink" onPress={unlink} />}
      />
    </RowGroup>
  );
}
