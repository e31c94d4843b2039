import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { Chip } from '@/ui/chip';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { NoteSheet } from './note-sheet';
import { REACTION_ICONS } from './reaction-badge';
import { useShopper } from './use-shopper';

export function Reactions({ listingId }: { listingId: string }): ReactElement {
  const { isBuyer, onceSignedIn } = useShopper();
  const profile = useUserIfAny()?.buyerProfile;
  const thoughts = useRead(favoritesApi.thoughts, isBuyer ? { listingId } : null);
  const react = useWrite(favoritesApi.react);
  const [isWriting, setWriting] = useState(false);

  const note = thoughts.data?.note ?? null;
  const [reaction, setReaction] = useOptimisticValue(thoughts.data?.reaction ?? null, (chosen) =>
    react({ listingId, reaction: chosen }),
  );
  const readers = profile?.agentId ? `you and ${profile.agent?.name}` : 'you';

  async function startWriting(): Promise<void> {
    // A blank form would overwrite a note that has not loaded.
    if (!thoughts.data) await thoughts.refetch({ throwOnError: true });
    setWriting(true);
  }

  const reactionChip = (choice: Reaction, label: string): ReactElement => (
    <Chip
      label={label}
      icon={REACTION_ICONS[choice]}
      isOn={reaction === choice}
      onPress={onceSignedIn(() => setReaction(reaction === choice ? null : choice))}
    />
  );

  return (
    <Column>
      <Row wrap gap={2}>
        {reactionChip('like', 'Like')}
        {reactionChip('dislike', 'Dislike')}
        <Chip
          role="button"
          label={note ? 'Edit note' : 'Add note'}
          icon={NotebookPen}
          onPress={onceSignedIn(startWriting)}
        />
      </Row>
      {note && <Notice icon={NotebookPen} title="Your private note" text={note} />}
      <IconLine icon={Lock} text={`Only ${readers} see your likes and notes.`} />
      {isWriting && (
        <NoteSheet listingId={listingId} note={note} onClose={() => setWriting(false)} />
      )}
    </Column>
  );
}
