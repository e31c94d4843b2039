import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useSendsCodes } from '../codes/use-sends-codes';

/** Asks for whatever the account still needs from its owner. */
export function AccountPrompt(): ReactElement | null {
  const { email, emailToProve, hasPausedLinks } = useUser();
  const canProveEmail = useSendsCodes('email');
  if (hasPausedLinks) {
    return (
      <Notice
        tone="warning"
        text="Some of this account's links have been off since its password was reset."
        action={<Button compact label="Review them" onPress={() => router.push('/paused-links')} />}
      />
    );
  }
  if (!emailToProve || !canProveEmail) return null;
  return (
    <Notice
      icon={Mail}
      text={
        emailToProve === email
          ? 'Confirm your email, to make sure that only you can reset your password.'
          : `${emailToProve} becomes your email once you confirm it.`
      }
      action={
        <Button compact label="Confirm my email" onPress={() => router.push('/confirm-email')} />
      }
    />
  );
}
