import { formatSpan } from '@open-house/contract/core/time';
import { isSameSpan } from '@open-house/contract/events/span';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { PROPOSAL_STATUSES, type Proposal } from '@open-house/contract/proposals/proposal';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { SpanHeading } from '@/features/events/span-heading';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Text } from '@/ui/text';

const TONES = {
  proposed: 'warning',
  accepted: 'positive',
  declined: 'neutral',
  cancelled: 'neutral',
} as const;

const WITHDRAW = {
  title: 'Withdraw this proposal?',
  message: "It will leave your agent's inbox.",
  action: 'Withdraw',
};

function OwnProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { id: proposalId, status, listing, declineReason, proposedTimes } = proposal;
  const confirm = useConfirm();
  const withdraw = useWrite(proposalsApi.withdraw);
  const isWaiting = status === 'proposed';
  return (
    <Card role="article">
      <SpanHeading
        span={proposal}
        timeZone={listing.timeZone}
        tone={TONES[status]}
        badge={<Badge label={PROPOSAL_STATUSES[status]} tone={TONES[status]} />}
        detail={isWaiting ? 'Waiting for your agent' : undefined}
      />
      {!isSameSpan(proposal, proposedTimes) && (
        <Text size="small">You proposed {formatSpan(proposedTimes, listing.timeZone)}.</Text>
      )}
      {declineReason && <Text size="small">{declineReason}</Text>}
      {isWaiting && (
        <Button
          kind="secondary"
          compact
          label="Withdraw proposal"
          onPress={async () => (await confirm(WITHDRAW)) && withdraw({ proposalId })}
        />
      )}
    </Card>
  );
}

/** A seller's proposals with their answers. Draws nothing until they have made one. */
export function OwnProposals({ listingId }: { listingId: string }): ReactElement | null {
  const proposals = usePagedRead(proposalsApi.ofListing, { listingId }, { keepOffline: true });
  if (!proposals.data?.pages[0]?.items.length) return null;
  return (
    <Section title="Your proposals">
      <PagedItems
        query={proposals}
        renderItem={(proposal) => <OwnProposalCard proposal={proposal} />}
      />
    </Section>
  );
}
