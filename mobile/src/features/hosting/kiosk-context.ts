import type { Welcome } from '@open-house/contract/door/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { createContext } from 'react';
import { useProvided } from '@/ui/use-provided';
import type { PinLock } from './pin-lock';

/** It holds its own copy of the event, so it needs no signal, no session and no cache. */
export interface Kiosk {
  event: Event;
  /** Absent from a kiosk that an earlier release started. */
  welcome?: Welcome;
  lock: PinLock;
}

/** Null turns the kiosk off. */
export type SetKiosk = (kiosk: Kiosk | null) => Promise<void>;

export const KioskContext = createContext<SetKiosk | undefined>(undefined);

export const useSetKiosk = (): SetKiosk => useProvided(KioskContext);
