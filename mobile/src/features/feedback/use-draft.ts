import type { Opinions } from '@open-house/contract/feedback/feedback';
import { useEffect, useState } from 'react';
import { useDevice } from '@/device/device';
import type { Form } from '@/ui/form/use-form';
import { useDraftKeys, type DraftSubject } from './use-has-draft';

interface Draft {
  isRestored: boolean;
  forget: () => Promise<unknown>;
}

/** Keeps the form on the device as it is filled, since a phone may close the app during the tour. */
export function useDraft(
  { reset, getValues, subscribe }: Form<Opinions>,
  subject: DraftSubject,
): Draft {
  const { storage } = useDevice();
  const [doorKey, key] = useDraftKeys(subject);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    async function restore(): Promise<void> {
      const json = (await storage.getItem(doorKey)) ?? (await storage.getItem(key));
      if (!json) return;
      // One that was begun with no signal lacks the earlier feedback, which must not be blanked.
      reset(
        { ...getValues(), ...(JSON.parse(json) as Partial<Opinions>) },
        { keepDefaultValues: true },
      );
      setRestored(true);
    }
    async function keep(values: Partial<Opinions>): Promise<void> {
      await storage.setItem(key, JSON.stringify(values));
      if (key !== doorKey) await storage.removeItem(doorKey);
    }

    void restore();
    return subscribe({
      formState: { values: true },
      callback({ type, values }) {
        // A full disk is reported when the feedback is sent.
        if (type === 'change') keep(values).catch(() => {});
      },
    });
  }, [storage, doorKey, key, reset, getValues, subscribe]);

  return {
    isRestored,
    forget: () => Promise.all([storage.removeItem(doorKey), storage.removeItem(key)]),
  };
}
