import { formatMoment } from '@open-house/contract/core/time';
import { doorApi } from '@open-house/contract/door/endpoints';
import { Redirect, useLocalSearchParams } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

const TITLE = 'Keep your visit';

function ClaimVisit({ guestToken }: { guestToken: string }): ReactElement {
  const visitQuery = useRead(doorApi.guestVisit, { guestToken });
  const claim = useWrite(doorApi.claim);
  const { replace } = useScreenRouter();

  async function addToHistory(): Promise<void> {
    await claim({ guestToken });
    toast.success('This visit is in your history.');
    replace('/buyer/history');
  }

  return (
    <LoadedScreen title={TITLE} query={visitQuery}>
      {({ listing, checkedInAt }) => (
        <Screen title={TITLE} footer={<Button label="Add to my history" onPress={addToHistory} />}>
          <HomeHeading home={listing} detail={formatMoment(checkedInAt, listing.timeZone)} />
          <Text>
            If it was you who signed in at this door, add the visit and its feedback to your
            history.
          </Text>
          <Notice
            icon={EyeOff}
            text="The host and the seller aren't told whose it is. An anonymous visit stays anonymous."
          />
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
