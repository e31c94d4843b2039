// What someone tapped while signed out. It waits on the device, not in the address, so no link can act for them.
import type { Args, Endpoint } from '@open-house/contract/core/endpoint';
import { HOUR } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import type { Connection } from '@/api/connection';
import { refresh } from '@/api/query-cache';
import type { Storage } from '@/device/storage';
import type { Route } from '@/shell/route';
import { toast } from '@/ui/toast';

const KEY = 'pending-action';
const LIFETIME = HOUR;

export const SHOPPING_ACTIONS = {
  favorite: { endpoint: favoritesApi.add, done: 'Added to your favorites.' },
  react: { endpoint: favoritesApi.react, done: 'Your take on this home is saved.' },
  rsvp: { endpoint: rsvpsApi.save, done: 'See you there. The host sees a count, not your name.' },
  saveSearch: { endpoint: savedSearchesApi.save, done: "We'll tell you when a home matches." },
};

type Actions = typeof SHOPPING_ACTIONS;

export type PendingAction = {
  [Kind in keyof Actions]: { kind: Kind; args: Args<Actions[Kind]['endpoint']> };
}[keyof Actions];

interface Stored {
  action?: PendingAction;
  route?: Route;
  expiresAt: number;
}

const pathOf = (route: Route | undefined): string | undefined => route?.split('?')[0];

/** With no action, it only replaces an earlier one. */
export function keepPendingAction(
  storage: Storage,
  pending: Omit<Stored, 'expiresAt'>,
): Promise<void> {
  return storage.setItem(KEY, JSON.stringify({ ...pending, expiresAt: Date.now() + LIFETIME }));
}

async function readStored(storage: Storage): Promise<Stored | null> {
  return JSON.parse((await storage.getItem(KEY)) ?? 'null') as Stored | null;
}

/** A sign-in that does not lead back to the screen of the tap may be someone else's. */
export async function dropUnrelatedAction(
  storage: Storage,
  next: Route | undefined,
): Promise<void> {
  if (pathOf((await readStored(storage))?.route) !== pathOf(next)) await storage.removeItem(KEY);
}

export async function carryOutPendingAction(
  storage: Storage,
  { call, queryClient, user }: Connection,
): Promise<void> {
  const stored = await readStored(storage);
  if (!stored) return;
  await storage.removeItem(KEY);
  const { action, expiresAt } = stored;
  if (!action || expiresAt < Date.now() || user.get()?.role === 'agent') return;
  const { endpoint, done } = SHOPPING_ACTIONS[action.kind];
  await call<Endpoint>(endpoint, action.args);
  toast.success(done);
  await refresh(queryClient, endpoint.topics);
}
