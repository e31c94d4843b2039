import { useEffect, useState } from 'react';
import { useUser } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';
import type { Destination } from '@/outbox/queued-messages';

/** What has been typed and not sent, which is still there when the thread is opened again. */
export function useTypedText(to: Destination): [string, (text: string) => void] {
  const { storage } = useDevice();
  const key = accountKey(useUser().id, `message-draft:${JSON.stringify(to)}`);
  const [text, setText] = useState('');
  // The key changes once a new thread's id is known.
  const [firstKey] = useState(key);

  useEffect(() => {
    void storage.getItem(key).then((kept) => setText((typed) => typed || (kept ?? '')));
  }, [storage, key]);

  function change(typed: string): void {
    setText(typed);
    // A full disk is reported when the message is sent.
    Promise.all([
      firstKey !== key && storage.removeItem(firstKey),
      typed ? storage.setItem(key, typed) : storage.removeItem(key),
    ]).catch(() => {});
  }
  return [text, change];
}
