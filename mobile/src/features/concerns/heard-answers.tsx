import { SECOND_LOOK, type HeardAnswer } from '@open-house/contract/concerns/concern';
import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { listOf } from '@open-house/contract/core/words';
import { TAG_LABELS } from '@open-house/contract/feedback/tags';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import KeyRound from 'lucide-react-native/icons/key-round';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { hasInbox } from '@/features/messages/use-unread-messages';
import { Notice } from '@/ui/notice';
import { RouteChip } from '@/ui/route-chip';

function SecondLook({ listingId, clients }: HeardAnswer & { listingId: string }): ReactNode {
  const form = `/listings/${listingId}/request-showing` as const;
  if (clients.length === 0) return <RouteChip icon={KeyRound} label={SECOND_LOOK} route={form} />;
  return clients.map(({ id, displayName }) => (
    <RouteChip
      key={id}
      icon={KeyRound}
      label={`${SECOND_LOOK} for ${displayName}`}
      route={`${form}?buyerId=${id}`}
    />
  ));
}

/** What the home's agent has said about the things that held this buyer back, or this agent's clients. */
export function HeardAnswers({ listing }: { listing: ListingDetail }): ReactElement {
  const listingId = listing.id;
  const user = useUserIfAny();
  const { data } = useRead(concernsApi.heard, user && hasInbox(user) ? { listingId } : null);
  return (
    <>
      {data?.answers.map((answer) => {
        const who = listOf(answer.clients.map(({ displayName }) => displayName)) || 'you';
        return (
          <Notice
            key={answer.tag}
            tone="positive"
            icon={Reply}
            title={`${TAG_LABELS[answer.tag]}: an answer for ${who}`}
            text={answer.text}
            action={listing.takesRequests && <SecondLook {...answer} listingId={listingId} />}
          />
        );
      })}
    </>
  );
}
