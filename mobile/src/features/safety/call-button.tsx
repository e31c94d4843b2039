import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

interface CallButtonProps {
  phone: string;
  name?: string;
  kind?: 'primary' | 'danger';
}

/** Its failure shows in place, since a toast would be hidden by an open sheet. */
export function CallButton({ phone, name = phone, kind }: CallButtonProps): ReactElement {
  const { otherApps } = useDevice();
  const [hasFailed, setFailed] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        icon={Phone}
        label={`Call ${name}`}
        onPress={async () => setFailed((await otherApps.dial(phone)) === 'unavailable')}
      />
      {hasFailed && (
        <Notice tone="danger" text={`This device can't make calls. Dial ${phone} on a phone.`} />
      )}
    </>
  );
}
