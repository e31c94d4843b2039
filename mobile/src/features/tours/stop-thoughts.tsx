import type { Input } from '@open-house/contract/core/endpoint';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import type { toursApi } from '@open-house/contract/tours/endpoints';
import type { TourStop } from '@open-house/contract/tours/tour';
import { useState, type ReactElement } from 'react';
import { refresh } from '@/api/query-cache';
import { useConnection, useUser } from '@/api/session';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { HousemateThoughts } from '@/features/favorites/housemate-thoughts';
import { NoteSheet } from '@/features/favorites/note-sheet';
import { ThoughtChips } from '@/features/favorites/thought-chips';
import type { QueuedWrite } from '@/outbox/queued-writes';
import { useQueuedWrite } from '@/outbox/use-queued-write';
import { Text } from '@/ui/text';

/** A vote and a note that need no signal. A buyer's, on a home listed here, are their shortlist's. */
export function StopThoughts({ tourId, stop }: { tourId: string; stop: TourStop }): ReactElement {
  const { id: stopId, home, note, housemates } = stop;
  const { queryClient } = useConnection();
  const listingId = useUser().role === 'agent' ? null : home.id;
  const submit = useQueuedWrite();
  const [isWriting, setWriting] = useState(false);

  async function send(what: string, write: QueuedWrite): Promise<void> {
    if ((await submit(write, `${what} on ${home.address}`)) === 'sent')
      await refresh(queryClient, ['favorites']);
  }

  const [reaction, setReaction] = useOptimisticValue(stop.reaction, (chosen: Reaction | null) => {
    const vote = { reaction: chosen, madeAt: new Date().toISOString() };
    return send(
      'Vote',
      listingId
        ? { kind: 'vote', args: { ...vote, listingId } }
        : { kind: 'stopVote', args: { ...vote, tourId, stopId } },
    );
  });

  function saveNote(values: Input<typeof toursApi.saveNote>): Promise<void> {
    const writing = { ...values, note: values.note ?? null, madeAt: new Date().toISOString() };
    return send(
      'Note',
      listingId
        ? { kind: 'note', args: { ...writing, listingId } }
        : { kind: 'stopNote', args: { ...writing, tourId, stopId } },
    );
  }

  return (
    <>
      <ThoughtChips
        reaction={reaction}
        note={note}
        onVote={(choice) => setReaction(reaction === choice ? null : choice)}
        onWrite={() => setWriting(true)}
      />
      {note !== null && <Text size="small">“{note}”</Text>}
      <HousemateThoughts housemates={housemates} />
      {isWriting && (
        <NoteSheet
          note={note}
          isWithheld={stop.isNoteWithheld}
          onSave={saveNote}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
}
