import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <Empty
        icon={Signpost}
        title="Nobody's home"
        hint="This link leads nowhere. It may have been cut short."
        action={<Button label="Go to the start" onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
