import { householdsApi } from '@open-house/contract/households/endpoints';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';

/** The others in the buyer's household. Empty for anyone else. */
export function useHousemates(): { id: string; displayName: string }[] {
  const user = useUserIfAny();
  const isBuyer = user !== null && user.role !== 'agent';
  const { data } = useRead(householdsApi.mine, isBuyer ? {} : null, { keepOffline: true });
  return data?.members.filter(({ id }) => id !== user?.id) ?? [];
}

export const useHousemateNames = (): string[] =>
  useHousemates().map(({ displayName }) => displayName);
