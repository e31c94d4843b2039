import { closingsApi } from '@open-house/contract/closings/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface QuestionProps {
  listingId: string;
  onClose: () => void;
}

/** For an agent who tries to make a home active while it has an accepted offer. */
export function OpenClosingQuestion({ listingId, onClose }: QuestionProps): ReactElement {
  const closingId = useRead(closingsApi.ofListing, { listingId }).data?.closing?.id;
  const fallThrough = useWrite(closingsApi.fallThrough);
  const update = useWrite(listingsApi.update);
  return (
    <Sheet
      title="Did the sale fall through?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Yes, end it and relist"
            disabled={!closingId}
            onPress={() => closingId && fallThrough({ closingId, relist: true }).then(onClose)}
          />
          <Button
            kind="secondary"
            label="No, it is under offer"
            onPress={() => update({ listingId, status: 'under_offer' }).then(onClose)}
          />
        </>
      }
    >
      <Text color="muted">
        This home has an accepted offer. To make it active, end that closing. Everyone who follows
        it is told, and it can't be undone.
      </Text>
    </Sheet>
  );
}
