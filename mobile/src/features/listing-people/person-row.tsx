import { dotted } from '@open-house/contract/core/words';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import type { ListingPerson } from '@open-house/contract/listing-people/listing-people';
import { may, PARTS } from '@open-house/contract/parties/parts';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { CallButton } from '@/features/agents/agent-row';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

interface PersonProps {
  listing: ListingDetail;
  person: ListingPerson;
}

function PersonSheet({
  listing,
  person,
  onClose,
}: PersonProps & { onClose: () => void }): ReactElement {
  const { id, name, part } = person;
  const confirm = useConfirm();
  const handOver = useWrite(listingPeopleApi.handOver);
  const remove = useWrite(listingPeopleApi.remove);

  async function askToHandOver(): Promise<void> {
    onClose();
    const teamNote = listing.isTeams ? " It stays your team's only if they are in your team." : '';
    const message = `You stay on as a co-agent. Only they will be able to remove people, or hand it back.${teamNote}`;
    if (await confirm({ title: `Make ${name} the lead agent?`, message, action: 'Hand over' }))
      await handOver({ listingId: listing.id, agentId: id });
  }

  async function askToRemove(): Promise<void> {
    onClose();
    const message =
      part === 'seller'
        ? "They will no longer see this home's visits, feedback, reports or closing."
        : 'They will no longer work on this listing, and the coming events that they host pass to you.';
    if (await confirm({ title: `Remove ${name}?`, message, action: 'Remove' }))
      await remove({ listingId: listing.id, userId: id });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        {part === 'co_agent' && (
          <ListRow icon={Crown} title="Make the lead agent" onPress={askToHandOver} />
        )}
        <ListRow icon={UserMinus} title="Remove from this listing" onPress={askToRemove} />
      </RowGroup>
    </Sheet>
  );
}

export function PersonRow({ listing, person }: PersonProps): ReactElement {
  const { name, part, phone, photoId } = person;
  const isYou = useUser().id === person.id;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Avatar name={name} photoId={photoId} />}
        title={name}
        detail={dotted(PARTS[part], isYou && 'You')}
        trailing={
          !isYou && (
            <Row gap={0}>
              {phone && <CallButton name={name} phone={phone} />}
              {may(listing.yourPart, 'lead') && (
                <IconButton
                  label={`Options for ${name}`}
                  icon={Ellipsis}
                  onPress={() => setOpen(true)}
                />
              )}
            </Row>
          )
        }
      />
      {isOpen && <PersonSheet listing={listing} person={person} onClose={() => setOpen(false)} />}
    </>
  );
}
