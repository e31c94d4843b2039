import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useSendsCodes } from '../codes/use-sends-codes';
import { useNext } from '../use-next';

const rule = (
  <Column grow>
    <Divider />
  </Column>
);

/** The other way in, after a form or `before` it. */
export function PhoneButton({ before }: { before?: boolean }): ReactElement | null {
  const next = useNext();
  if (!useSendsCodes('sms')) return null;
  return (
    <Column style={before && { flexDirection: 'column-reverse' }}>
      <Row>
        {rule}
        <Text size="small" color="muted">
          or
        </Text>
        {rule}
      </Row>
      <Button
        kind="secondary"
        icon={Smartphone}
        label="Use a phone number"
        onPress={() => router.push(withNext('/phone-sign-in', next))}
      />
    </Column>
  );
}
