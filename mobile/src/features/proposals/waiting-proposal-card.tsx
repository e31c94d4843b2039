import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import type { Proposal } from '@open-house/contract/proposals/proposal';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ClashWarning } from '@/features/events/clash-warning';
import { describeNewEvent } from '@/features/events/describe-new-event';
import { SpanHeading } from '@/features/events/span-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';

/** A seller's proposal, for their agent to answer. */
export function WaitingProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { id: proposalId, listing, sellerName, note } = proposal;
  const { push } = useScreenRouter();
  const accept = useWrite(proposalsApi.accept);
  const decline = useWrite(proposalsApi.decline);
  const hasPassed = proposal.end <= useNow();

  async function publish(): Promise<void> {
    const { eventId } = await accept({ proposalId });
    toast.success(describeNewEvent(listing));
    push(`/events/${eventId}`);
  }

  return (
    <Card role="article" aria-label={`Proposal from ${sellerName}`}>
      <SpanHeading
        span={proposal}
        timeZone={listing.timeZone}
        tone="warning"
        detail={listing.address}
      />
      <Text size="small">{note ? `${sellerName}: “${note}”` : `Proposed by ${sellerName}`}</Text>
      {hasPassed ? (
        <Notice tone="warning" text="This time has passed. Decline it, and ask for another." />
      ) : (
        <ClashWarning listing={listing} span={proposal} />
      )}
      <Row wrap gap={2}>
        <FormButton
          label="Decline"
          title="Decline this time?"
          submitLabel="Decline proposal"
          schema={proposalsApi.decline.input}
          onSubmit={async ({ reason }) => {
            await decline({ proposalId, reason });
            toast.success('Proposal declined.');
          }}
        >
          {(form) => (
            <TextField
              form={form}
              name="reason"
              kind="paragraph"
              label="Reason"
              hint={`${sellerName} reads this.`}
            />
          )}
        </FormButton>
        {!hasPassed && <Button compact grow label="Accept and publish" onPress={publish} />}
      </Row>
    </Card>
  );
}
