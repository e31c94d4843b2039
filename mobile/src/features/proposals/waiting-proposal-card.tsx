import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import type { Proposal } from '@open-house/contract/proposals/proposal';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ClashWarning } from '@/features/events/clash-warning';
import { SpanHeading } from '@/features/events/span-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

/** A seller's proposal, for their agent to answer. */
export function WaitingProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { id: proposalId, listing, sellerName, note } = proposal;
  const accept = useWrite(proposalsApi.accept);
  const decline = useWrite(proposalsApi.decline);

  async function publish(): Promise<void> {
    const { eventId } = await accept({ proposalId });
    toast.success('Published. Now invite people.');
    router.push(`/events/${eventId}`);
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
      <ClashWarning listing={listing} span={proposal} />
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
        <Button compact grow label="Accept and publish" onPress={publish} />
      </Row>
    </Card>
  );
}
