import { REACTIONS, type Reaction } from '@open-house/contract/favorites/favorite';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import type { IconType } from '@/ui/icon';

export const REACTION_ICONS: Record<Reaction, IconType> = { like: ThumbsUp, dislike: ThumbsDown };

export function ReactionBadge({ reaction }: { reaction: Reaction }): ReactElement {
  return (
    <Badge
      label={REACTIONS[reaction]}
      icon={REACTION_ICONS[reaction]}
      tone={reaction === 'like' ? 'positive' : 'neutral'}
    />
  );
}
