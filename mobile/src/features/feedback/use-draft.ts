import type { Opinions } from '@open-house/contract/feedback/feedback';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useUser } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';
import type { Form } from '@/ui/form/use-form';

interface Draft {
  isRestored: boolean;
  forget: () => Promise<void>;
}

const useDraftKey = (visitKey: string): string =>
  accountKey(useUser().id, `feedback-draft:${visitKey}`);

/** Read again whenever the screen comes back into view, as from the form. */
export function useHasDraft(visitKey: string): boolean {
  const { storage } = useDevice();
  const key = useDraftKey(visitKey);
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void storage.getItem(key).then((json) => setHasDraft(json !== null));
    }, [storage, key]),
  );
  return hasDraft;
}

/** Keeps the form on the device as it is filled, since a phone may close the app during the tour. */
export function useDraft({ reset, subscribe }: Form<Opinions>, visitKey: string): Draft {
  const { storage } = useDevice();
  const key = useDraftKey(visitKey);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    void storage.getItem(key).then((json) => {
      if (!json) return;
      reset(JSON.parse(json) as Partial<Opinions>, { keepDefaultValues: true });
      setRestored(true);
    });
    return subscribe({
      formState: { values: true },
      callback({ type, values }) {
        // A full disk is reported when the feedback is sent.
        if (type === 'change') storage.setItem(key, JSON.stringify(values)).catch(() => {});
      },
    });
  }, [storage, key, reset, subscribe]);

  return { isRestored, forget: () => storage.removeItem(key) };
}
