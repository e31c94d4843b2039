import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      title="Not found"
      icon={Signpost}
      headline="Nobody's home"
      hint="This link leads nowhere. It may have been cut short."
      action={<Button label="Go to the start" onPress={() => router.replace('/')} />}
    />
  );
}
