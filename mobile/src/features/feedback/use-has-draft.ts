import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useUser } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';

export interface DraftSubject {
  visitId?: string;
  eventId?: string;
  checkInCode?: string;
}

/** A draft is kept under its door for as long as its visit is unknown. */
export function useDraftKeys({
  visitId,
  eventId,
  checkInCode,
}: DraftSubject): [doorKey: string, key: string] {
  const prefix = accountKey(useUser().id, 'feedback-draft:');
  const door = eventId ?? checkInCode;
  return [prefix + door, prefix + (visitId ?? door)];
}

/** Read again whenever the screen comes back into view, as from the form. */
export function useHasDraft(subject: DraftSubject): boolean {
  const { storage } = useDevice();
  const [doorKey, key] = useDraftKeys(subject);
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void storage
        .getAllKeys()
        .then((keys) => setHasDraft(keys.includes(doorKey) || keys.includes(key)));
    }, [storage, doorKey, key]),
  );
  return hasDraft;
}
