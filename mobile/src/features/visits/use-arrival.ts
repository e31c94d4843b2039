import { ApiError, SIGNED_OUT } from '@open-house/contract/core/errors';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import type { Doorstep } from '@open-house/contract/visits/visit';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useRead } from '@/api/queries';
import { useConnection, useIsOffline, useObserved } from '@/api/session';
import type { OutboxEntry } from '@/outbox/outbox';
import type { Loadable } from '@/ui/states';

/** How a buyer names an event: by a scan, by choosing it, or by the typed code alone. */
export type Door = { eventId: string; qrToken?: string } | { checkInCode: string };

export interface Arrival {
  door: Door;
  /** Null when the server cannot be asked and never was. The door must work all the same. */
  doorstep: Doorstep | null;
  /** When `doorstep` came, in milliseconds by this device's clock. */
  readAt: number;
  /** False when `doorstep` is from an earlier look. */
  isCurrent: boolean;
  /** What this phone holds for the event and has yet to send. */
  unsent: OutboxEntry[];
}

const PATIENCE_MS = 2_500;

function isAnswer(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    error.status !== SIGNED_OUT.status
  );
}

/** Reads the door from the route, and waits only briefly for the server's word on it. */
export function useArrival(): Loadable<Arrival> {
  const {
    eventId,
    qrToken,
    checkInCode = '',
    visitId,
  } = useLocalSearchParams<
    Partial<Record<'eventId' | 'qrToken' | 'checkInCode' | 'visitId', string>>
  >();
  const byEvent = useRead(visitsApi.doorstep, eventId ? { eventId, qrToken } : null, {
    keepOffline: true,
  });
  const byCode = useRead(visitsApi.doorstepByCode, eventId ? null : { checkInCode }, {
    keepOffline: true,
  });
  const read = eventId ? byEvent : byCode;
  const {
    data: doorstep = null,
    dataUpdatedAt: readAt,
    error,
    refetch,
    isFetchedAfterMount,
  } = read;
  const entries = useObserved(useConnection().outbox.entries);

  const [hasWaited, setWaited] = useState(useIsOffline());
  useEffect(() => {
    const patience = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => clearTimeout(patience);
  }, []);

  if (isAnswer(error)) return { data: undefined, error, refetch };
  if (!isFetchedAfterMount && !hasWaited) return { data: undefined, error: null, refetch };
  function isForThisDoor({ args }: OutboxEntry): boolean {
    if ('eventId' in args) return args.eventId === (eventId ?? doorstep?.event.id);
    // What waits under a typed code is found from the history by its visit.
    if (visitId && 'visitId' in args && args.visitId === visitId) return true;
    return 'checkInCode' in args && args.checkInCode === checkInCode;
  }
  const unsent = entries.filter((entry) => !entry.refusal && isForThisDoor(entry));
  const door = eventId ? { eventId, ...(qrToken && { qrToken }) } : { checkInCode };
  return {
    data: { door, doorstep, readAt, isCurrent: isFetchedAfterMount && !error, unsent },
    error: null,
    refetch,
  };
}
