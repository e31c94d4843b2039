import { router } from 'expo-router';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Empty } from '@/ui/states';

const WORDS_BY_STATUS = {
  none: {
    icon: BadgeCheck,
    tone: 'positive',
    title: 'Get verified',
    hint: 'Send your license number and member ID to unlock listings and events.',
    action: 'Start verification',
  },
  pending: {
    icon: Hourglass,
    tone: 'warning',
    title: 'Verification pending',
    hint: "We're checking your license. Your tools unlock the moment it's verified.",
    action: 'See your verification',
  },
  rejected: {
    icon: BadgeAlert,
    tone: 'danger',
    title: 'Verification rejected',
    hint: 'Check your details and apply again.',
    action: 'Apply again',
  },
} as const;

/** For an agent who is not verified. */
export function VerificationCard(): ReactElement | null {
  const { status = 'none', rejectionReason } = useUser().agentProfile ?? {};
  if (status === 'verified') return null;
  const { action, hint, ...look } = WORDS_BY_STATUS[status];
  return (
    <Card flush>
      <Empty
        {...look}
        hint={(status === 'rejected' && rejectionReason) || hint}
        action={<Button label={action} onPress={() => router.push('/verification')} />}
      />
    </Card>
  );
}
