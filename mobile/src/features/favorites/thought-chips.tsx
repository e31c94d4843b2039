import type { Favorite, Reaction } from '@open-house/contract/favorites/favorite';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import type { Action } from '@/ui/use-action';
import { REACTION_ICONS } from './reaction-badge';

interface ThoughtChipsProps extends Pick<Favorite, 'reaction' | 'note'> {
  onVote: (choice: Reaction) => unknown;
  onWrite: Action;
}

export function ThoughtChips({ reaction, note, onVote, onWrite }: ThoughtChipsProps): ReactElement {
  const voteChip = (choice: Reaction, label: string): ReactElement => (
    <Chip
      label={label}
      icon={REACTION_ICONS[choice]}
      isOn={reaction === choice}
      onPress={() => onVote(choice)}
    />
  );
  return (
    <Row wrap gap={2}>
      {voteChip('like', 'Like')}
      {voteChip('dislike', 'Dislike')}
      <Chip
        role="button"
        label={note ? 'Edit note' : 'Add note'}
        icon={NotebookPen}
        onPress={onWrite}
      />
    </Row>
  );
}
