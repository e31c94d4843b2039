import { isOnMarket } from '@open-house/contract/listings/listing';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { choicesAt } from '@open-house/contract/showings/request-rules';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { displayStatusAt } from '@open-house/contract/showings/display-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

const WITHDRAWING = {
  label: 'Withdraw request',
  question: {
    title: 'Withdraw this request?',
    message: 'The agent will be told. You can ask again for other times.',
    action: 'Withdraw',
  },
  done: 'Request withdrawn.',
};

const CANCELLING = {
  label: 'Cancel showing',
  question: {
    title: 'Cancel this showing?',
    message: 'The agent will be told.',
    action: 'Cancel the showing',
  },
  done: 'Showing cancelled.',
};

/** The buttons for what the buyer or their agent can do next, if anything. */
export function useNextStep(request: ShowingRequest): ReactNode {
  const { id: requestId, suggestion, showing, listing, buyerId } = request;
  const forClient = useUser().id === buyerId || !buyerId ? {} : { buyerId };
  const confirm = useConfirm();
  const accept = useWrite(showingsApi.accept);
  const withdraw = useWrite(showingsApi.withdraw);
  const now = useNow();
  const displayStatus = displayStatusAt(request, now);
  const words = showing ? CANCELLING : WITHDRAWING;

  async function askToWithdraw(): Promise<void> {
    if (!(await confirm(words.question))) return;
    await withdraw({ requestId });
    toast.success(words.done);
  }

  const askAgain = isOnMarket(listing.status) && (
    <Button
      label="Ask for other times"
      onPress={() =>
        router.replace({
          pathname: '/listings/[listingId]/request-showing',
          params: { listingId: listing.id, ...forClient },
        })
      }
    />
  );

  if (request.mayAnswer) return null;
  if (!['requested', 'suggested', 'confirmed'].includes(displayStatus)) return askAgain;
  if (!choicesAt(request, now).mayChange) return null;
  return (
    <>
      {suggestion && suggestion.end > now && (
        <Button
          label="Accept this time"
          onPress={() => accept({ requestId, slot: suggestion.start })}
        />
      )}
      <Row wrap gap={2}>
        <Button grow compact kind="quiet" label={words.label} onPress={askToWithdraw} />
        <Button
          grow
          compact
          kind="secondary"
          label="Change the time"
          onPress={() => router.push(`/showing-requests/${requestId}/move`)}
        />
      </Row>
    </>
  );
}
