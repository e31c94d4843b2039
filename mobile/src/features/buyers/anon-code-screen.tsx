import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { Redirect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';

/** A screen of its own, so that the code is never beside the name, even over a shoulder. */
export function AnonCodeScreen(): ReactElement {
  const profile = useUser().buyerProfile;
  const renewAnonCode = useWrite(buyersApi.renewAnonCode);
  const confirm = useConfirm();
  if (!profile) return <Redirect href="/" />;

  async function renew(): Promise<void> {
    const message =
      "Past visits keep the old code and stay in your history. You can't go back to it.";
    if (await confirm({ title: 'Take a new code?', message, action: 'Change my code' }))
      await renewAnonCode({});
  }

  return (
    <Screen
      title="Anonymous code"
      footer={<Button icon={RefreshCw} label="Take a new code" onPress={renew} />}
    >
      <Card>
        <Empty
          icon={VenetianMask}
          title={anonymousLabel(profile.anonCode)}
          hint="Hosts and sellers see this in place of your name when you check in anonymously."
        />
      </Card>
      <Text size="small" color="muted">
        A host who meets the same code twice knows that it is the same buyer. Take a new one
        whenever you want a fresh start.
      </Text>
    </Screen>
  );
}
