import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { useSendsCodes } from '../codes/use-sends-codes';
import { useNext } from '../use-next';

export function PhoneButton(): ReactElement | null {
  const next = useNext();
  if (!useSendsCodes('sms')) return null;
  return (
    <Button
      kind="secondary"
      icon={Smartphone}
      label="Use a phone number"
      onPress={() => router.push(withNext('/phone-sign-in', next))}
    />
  );
}
