import type { SafetyPlan } from '@open-house/contract/safety/plan';
import { accountKey } from '@/api/stored-session';
import type { Storage } from '@/device/storage';

/** Kept apart from the query cache, which drops what it has no room for. */
export interface StoredSafety {
  plan: SafetyPlan | null;
  tracksLocation: boolean;
  /** The last alert fired from this device, which is therefore the one in the agent's hand. */
  firedAlertId: string | null;
  /** The last of someone else's test alerts that took the screen. */
  seenTestId?: string;
}

export const NOTHING_STORED: StoredSafety = {
  plan: null,
  tracksLocation: false,
  firedAlertId: null,
};

const keyOf = (accountId: string): string => accountKey(accountId, 'safety');

export async function loadSafety(storage: Storage, accountId: string): Promise<StoredSafety> {
  const json = await storage.getItem(keyOf(accountId));
  if (!json) return NOTHING_STORED;
  const { plan, ...stored } = JSON.parse(json) as StoredSafety;
  // A plan that an earlier release stored has no such list.
  return { ...stored, plan: plan && { ...plan, pausedContacts: plan.pausedContacts ?? [] } };
}

export function saveSafety(
  storage: Storage,
  accountId: string,
  safety: StoredSafety,
): Promise<void> {
  return storage.setItem(keyOf(accountId), JSON.stringify(safety));
}
