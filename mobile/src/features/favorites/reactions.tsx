import { listOf } from '@open-house/contract/core/words';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { useHousemateNames } from '@/features/households/use-housemates';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { HousemateThoughts } from './housemate-thoughts';
import { NoteSheet } from './note-sheet';
import { ThoughtChips } from './thought-chips';
import { useShopper } from './use-shopper';

export function Reactions({ listingId }: { listingId: string }): ReactElement {
  const { isBuyer, onceSignedIn } = useShopper();
  const profile = useUserIfAny()?.buyerProfile;
  const thoughts = useRead(favoritesApi.thoughts, isBuyer ? { listingId } : null, {
    keepOffline: true,
  });
  const react = useWrite(favoritesApi.react);
  const saveNote = useWrite(favoritesApi.saveNote);
  const [isWriting, setWriting] = useState(false);

  const housemateNames = useHousemateNames();
  const { note = null, housemates = [], reaction: savedReaction = null } = thoughts.data ?? {};
  const isNoteWithheld = thoughts.data?.isNoteWithheld ?? false;
  const noteKind = housemateNames.length > 0 && !isNoteWithheld ? 'note' : 'private note';
  const [reaction, setReaction] = useOptimisticValue(savedReaction, (chosen) =>
    react({ listingId, reaction: chosen }),
  );
  const agentNames = profile?.agentId && profile.agent ? [profile.agent.name] : [];
  const readers = listOf(['you', ...housemateNames, ...agentNames]);

  async function startWriting(): Promise<void> {
    // A blank form would overwrite a note that has not loaded.
    if (!thoughts.data) await thoughts.refetch({ throwOnError: true });
    setWriting(true);
  }

  const vote = (choice: Reaction): unknown =>
    onceSignedIn(() => setReaction(reaction === choice ? null : choice), {
      kind: 'react',
      args: { listingId, reaction: choice },
    })();

  return (
    <Column>
      <ThoughtChips
        reaction={reaction}
        note={note}
        onVote={vote}
        onWrite={onceSignedIn(startWriting)}
      />
      {note && <Notice icon={NotebookPen} title={`Your ${noteKind}`} text={note} />}
      {housemates.length > 0 && (
        <Card>
          <HousemateThoughts housemates={housemates} />
        </Card>
      )}
      <IconLine icon={Lock} text={`Only ${readers} see your likes and notes.`} />
      {isWriting && (
        <NoteSheet
          note={note}
          isWithheld={isNoteWithheld}
          onSave={(values) => saveNote({ listingId, ...values })}
          onClose={() => setWriting(false)}
        />
      )}
    </Column>
  );
}
