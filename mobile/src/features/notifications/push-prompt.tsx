import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { usePushPermission } from './use-push';

/** The system asks only once, so we ask where a push has a plain use, and say which. */
export function PushPrompt({ reason }: { reason: string }): ReactElement | null {
  const { permission, ask } = usePushPermission();
  if (permission !== 'unasked') return null;
  return (
    <Notice
      icon={BellRing}
      text={reason}
      action={<Button compact label="Turn on notifications" onPress={ask} />}
    />
  );
}
