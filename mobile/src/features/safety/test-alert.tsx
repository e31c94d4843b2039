import { formatAge, TEST_TEXTS_A_DAY } from '@open-house/contract/safety/alert';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { testText } from './alert-texts';
import { DeliveryResults } from './delivery-results';
import { newAlertToken } from './panic';
import { useSafety, type Watch } from './use-safety';

/** Takes a real alert's road, with every word marked as a test and no location. */
export function TestAlert({ plan: { contacts, sendsTexts, test }, now }: Watch): ReactElement {
  const device = useDevice();
  const { panic } = useSafety();
  const raiseAlert = useWrite(safetyApi.raiseAlert);

  async function send(): Promise<void> {
    const token = newAlertToken(device);
    await raiseAlert({ id: device.newId(), token, isTest: true });
    const phones = contacts.map(({ phone }) => phone);
    const ownText = await device.composer.open(phones, testText(panic.sender, token));
    if (ownText === 'unavailable' && !sendsTexts)
      toast.error("This device can't send texts. A real alert would go out by push only.");
  }

  return (
    <Card>
      <Column gap={0}>
        <Text bold>
          {test ? `Tested ${formatAge(test.firedAt, now)}` : 'Try it before you need it'}
        </Text>
        <Text size="small" color="muted">
          The push and the text both say TEST, and share no location.
        </Text>
      </Column>
      {test && <DeliveryResults recipients={test.recipients} />}
      {sendsTexts && test?.recipients.some(({ text }) => text === 'none') && (
        <Text size="small" color="muted">
          We text {TEST_TEXTS_A_DAY} tests a day, and not this one. A real alert would be texted.
        </Text>
      )}
      <Button
        kind="secondary"
        compact
        icon={FlaskConical}
        label="Send a test alert"
        onPress={send}
      />
    </Card>
  );
}
