import { doorApi } from '@open-house/contract/door/endpoints';
import { Redirect, useLocalSearchParams } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen, Screen } from '@/ui/screen';
import { useScreenRouter } from '@/ui/use-screen-router';
import { useClaim } from './use-claim';
import { VisitToClaim } from './visit-to-claim';

const TITLE = 'Keep your visit';

function ClaimVisit({ guestToken }: { guestToken: string }): ReactElement {
  const visitQuery = useRead(doorApi.guestVisit, { guestToken });
  const claim = useClaim();
  const { replace } = useScreenRouter();

  async function addToHistory(): Promise<void> {
    await claim(guestToken);
    replace('/buyer/history');
  }

  return (
    <LoadedScreen title={TITLE} query={visitQuery}>
      {(visit) => (
        <Screen title={TITLE} footer={<Button label="Add to my history" onPress={addToHistory} />}>
          <VisitToClaim {...visit} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

export function ClaimVisitScreen(): ReactElement {
  const { guestToken } = useLocalSearchParams<{ guestToken?: string }>();
  if (useUser().role === 'agent') {
    return (
      <MessageScreen
        title={TITLE}
        icon={DoorClosed}
        headline="Only buyers keep a history"
        hint="You're signed in as an agent. The visit's own link keeps working."
      />
    );
  }
  return guestToken ? <ClaimVisit guestToken={guestToken} /> : <Redirect href="/" />;
}
