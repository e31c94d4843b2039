import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { useQuery } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { readOptions } from '@/api/read-options';
import { useConnection } from '@/api/session';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { useShopper } from './use-shopper';

interface FavoriteButtonProps {
  listingId: string;
  /** For a heart that sits on a photo. */
  raised?: boolean;
  /** For a list that the home then leaves. */
  offersUndo?: boolean;
}

export function FavoriteButton({
  listingId,
  raised,
  offersUndo,
}: FavoriteButtonProps): ReactElement | null {
  const { isAgent, isBuyer, onceSignedIn } = useShopper();
  const { call } = useConnection();
  // Every heart shares this read. A change renews it; a card that scrolls in does not.
  const favorites = useQuery({
    ...readOptions(call, favoritesApi.listingIds, isBuyer ? {} : null, { keepOffline: true }),
    staleTime: Infinity,
  });
  const [add, remove] = [useWrite(favoritesApi.add), useWrite(favoritesApi.remove)];
  const undo = useAction(() => add({ listingId }));
  const [isFavorite, setFavorite] = useOptimisticValue(
    favorites.data?.listingIds.includes(listingId) ?? false,
    async (isWanted) => {
      await (isWanted ? add : remove)({ listingId });
      if (!isWanted && offersUndo)
        toast('Removed from favorites.', { action: { label: 'Undo', onClick: undo.run } });
    },
  );
  if (isAgent) return null;

  return (
    <IconButton
      raised={raised}
      role="checkbox"
      aria-checked={isFavorite}
      label="Favorite"
      icon={Heart}
      filled={isFavorite}
      color={isFavorite ? 'action' : 'text'}
      onPress={onceSignedIn(() => setFavorite(!isFavorite), {
        kind: 'favorite',
        args: { listingId },
      })}
    />
  );
}
