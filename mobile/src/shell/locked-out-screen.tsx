import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { useSignOut } from '@/features/accounts/sign-out/use-sign-out';
import { useOpenLegalPage } from '@/features/legal/legal-pages';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen, TabHeaderContext } from '@/ui/screen';
import { Empty } from '@/ui/states';

const NO_WAY_BACK = { accessory: null };
const WHAT_GOES_ON = 'Anything that waits on this device is still sent, and so are panic alerts.';

function Explanation(message: ComponentProps<typeof Empty>): ReactElement {
  return (
    <TabHeaderContext value={NO_WAY_BACK}>
      <Screen title="Open House">
        <Empty {...message} />
      </Screen>
    </TabHeaderContext>
  );
}

function UpdateScreen(): ReactElement {
  const { release } = useDevice();
  return (
    <Explanation
      icon={CircleArrowUp}
      title="Time to update"
      hint={`This version is too old to go on. ${WHAT_GOES_ON}`}
      action={<Button label="Update Open House" onPress={() => release.update()} />}
    />
  );
}

function SuspendedScreen(): ReactElement {
  const open = useOpenLegalPage();
  const signOut = useSignOut();
  return (
    <Explanation
      icon={Lock}
      tone="warning"
      title="Your account is suspended"
      hint={`If you think that is a mistake, tell us. ${WHAT_GOES_ON}`}
      action={
        <Column gap={1}>
          <Button label="Contact support" onPress={() => open('support')} />
          <Button kind="quiet" label="Sign out" onPress={signOut} />
          <Button
            kind="quiet"
            label="Delete account"
            onPress={() => router.push('/delete-account')}
          />
        </Column>
      }
    />
  );
}

export function LockedOutScreen({ needsUpdate }: { needsUpdate: boolean }): ReactElement {
  return needsUpdate ? <UpdateScreen /> : <SuspendedScreen />;
}
