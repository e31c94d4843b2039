import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import type { Participant } from '@open-house/contract/closing-links/participant';
import type { Closing } from '@open-house/contract/closings/closing';
import { ROLES } from '@open-house/contract/closings/roles';
import { dotted } from '@open-house/contract/core/words';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface ParticipantRowProps {
  closing: Closing;
  participant: Participant;
  onRelink: () => void;
}

export function ParticipantRow({
  closing,
  participant,
  onRelink,
}: ParticipantRowProps): ReactElement {
  const { id: participantId, name, role, hasLink, mayChange, sendTo } = participant;
  const remove = useWrite(closingLinksApi.remove);
  const [isOpen, setOpen] = useState(false);

  function relink(): void {
    setOpen(false);
    onRelink();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={36} />}
        title={name}
        detail={dotted(ROLES[role], mayChange && (hasLink ? 'Has a link' : 'Link has stopped'))}
        onPress={mayChange ? () => setOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet
          title={name}
          onClose={() => setOpen(false)}
          footer={
            <>
              {closing.status === 'open' && (
                <Button kind="secondary" label="Send a new link" onPress={relink} />
              )}
              <Button
                kind="quiet"
                label="Remove from the closing"
                onPress={() => remove({ closingId: closing.id, participantId })}
              />
            </>
          }
        >
          <Text color="muted">
            {sendTo
              ? `While their link works, ${sendTo} is told when a date moves.`
              : 'With no email or number, they are not told when a date moves.'}{' '}
            A new link, or removing them, turns the old one off.
          </Text>
        </Sheet>
      )}
    </>
  );
}
