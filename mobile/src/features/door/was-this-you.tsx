import { doorApi, type BrowserVisit } from '@open-house/contract/door/endpoints';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { useClaim } from './use-claim';
import { VisitToClaim } from './visit-to-claim';

/** Two people may have signed in to one event on this phone. */
const keyOf = ({ eventId, checkedInAt }: BrowserVisit): string => `${eventId}@${checkedInAt}`;

function Question({ storageKey }: { storageKey: string }): ReactElement | null {
  const { storage } = useDevice();
  const visits = useRead(doorApi.browserVisits, {}).data?.visits;
  const claim = useClaim();
  // A no stays on this device, so that whoever did make the visit is still asked here.
  const [declined, setDeclined] = useState<string[]>();
  useEffect(() => {
    void storage.getItem(storageKey).then((keys) => setDeclined(keys?.split(' ') ?? []));
  }, [storage, storageKey]);

  const visit = declined && visits?.find((each) => !declined.includes(keyOf(each)));
  if (!useIsFocused() || !visit) return null;

  const decline = (): void => {
    const keys = [...declined, keyOf(visit)];
    setDeclined(keys);
    void storage.setItem(storageKey, keys.join(' '));
  };
  const footer = (
    <>
      <Button label="Yes, add to my history" onPress={() => claim(visit.guestToken)} />
      <Button kind="quiet" label="No, someone else" onPress={decline} />
    </>
  );
  return (
    <Sheet title="Was this you?" onClose={decline} footer={footer}>
      <VisitToClaim {...visit} />
    </Sheet>
  );
}

/** Asks a buyer or seller about each visit that a guest made on the door page in this browser. */
export function WasThisYou(): ReactElement | null {
  const user = useUserIfAny();
  if (Platform.OS !== 'web' || !user || user.role === 'agent') return null;
  return <Question storageKey={accountKey(user.id, 'declined-visits')} />;
}
