import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { usePushPermission } from './use-push';

interface PushPromptProps {
  reason: string;
  /** Shows after a refusal too, and then leads to the phone's settings. */
  isVital?: boolean;
}

/** The system asks only once, so we ask where a push has a plain use, and say which. */
export function PushPrompt({ reason, isVital }: PushPromptProps): ReactElement | null {
  const { permission, ask } = usePushPermission();
  if (permission === 'denied' && isVital) {
    // No page can open a browser's settings.
    const isBrowser = Platform.OS === 'web';
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title={`Notifications for Open House are off in this ${isBrowser ? 'browser' : 'phone'}'s settings.`}
        text={reason}
        action={
          !isBrowser && (
            <Button kind="secondary" compact label="Open phone settings" onPress={ask} />
          )
        }
      />
    );
  }
  if (permission !== 'unasked') return null;
  return (
    <Notice
      icon={BellRing}
      text={reason}
      action={<Button kind="secondary" compact label="Turn on notifications" onPress={ask} />}
    />
  );
}
