import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const CLEAN_SLATE =
  "Starting clean erases the price, the deposits' amounts, the loan's dates, the ticks and that side's own steps, files and links, so that the next buyer sees none of it. Keep the offer only if the same people are still buying.";

interface RemoveBuyerProps {
  closing: Closing;
  /** A buyer, or the agent who made the offer. */
  party: { id: string; name: string };
}

export function RemoveBuyerRow({ closing, party }: RemoveBuyerProps): ReactElement {
  const removeBuyer = useWrite(closingsApi.removeBuyer);
  const [isAsking, setAsking] = useState(false);
  const isAgent = party.id === closing.buyersAgent?.id;
  const isLast = !isAgent && closing.buyers.length === 1;
  const remove = (isSameOffer: boolean): Promise<void> =>
    removeBuyer({ closingId: closing.id, buyerId: party.id, isSameOffer });
  return (
    <>
      <ListRow
        icon={UserX}
        title={isAgent ? "Remove the buyer's agent" : 'Remove the buyer'}
        detail={party.name}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet
          title={`Remove ${party.name}?`}
          onClose={() => setAsking(false)}
          footer={
            <>
              <Button
                label={isLast ? 'Remove and start clean' : 'Remove'}
                onPress={() => remove(!isLast)}
              />
              {isLast && (
                <Button
                  kind="secondary"
                  label="Remove, but keep the offer"
                  onPress={() => remove(true)}
                />
              )}
            </>
          }
        >
          <Text color="muted">
            {isAgent
              ? 'They lose this timeline, unless a buyer still has them linked as their agent.'
              : 'They lose this timeline. What they acknowledged stays in the record, but no longer counts.'}
          </Text>
          {isLast && <Text color="muted">{CLEAN_SLATE}</Text>}
        </Sheet>
      )}
    </>
  );
}
