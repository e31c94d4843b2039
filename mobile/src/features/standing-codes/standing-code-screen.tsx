import { formatSpan } from '@open-house/contract/core/time';
import { standingCodesApi } from '@open-house/contract/standing-codes/endpoints';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useDownload, useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { useHostedEvents } from '@/features/events/use-hosted-events';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { Pane, Panes } from '@/ui/panes';
import { QrCode } from '@/ui/qr-code';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { mayOpenWithCode, StandingSwitch } from './standing-switch';

const TITLE = 'Standing QR code';

const REPLACE = {
  title: 'Replace your code?',
  message:
    'Every sign and photo of the old code stops working, so you will need to print a new sign.',
  action: 'Replace',
};

function OpenHouses(): ReactElement {
  const { id } = useUser();
  const events = useHostedEvents().data?.filter((event) => mayOpenWithCode(event, id));
  return (
    <Section title="Switch it on for">
      {events?.map((event) => (
        <StandingSwitch
          key={event.id}
          event={event}
          label={formatSpan(event, event.listing.timeZone)}
          hint={event.listing.address}
        />
      ))}
      {events?.length === 0 && (
        <Text color="muted">
          You host no open house in the next 7 days. A later one has this switch on its own screen.
        </Text>
      )}
    </Section>
  );
}

function OwnCode(): ReactElement {
  const confirm = useConfirm();
  const replace = useWrite(standingCodesApi.replace);
  const print = useDownload(standingCodesApi.sign);

  async function askThenReplace(): Promise<void> {
    if (!(await confirm(REPLACE))) return;
    await replace({});
    toast.success('You have a new code. Print a new sign.');
  }

  return (
    <LoadedScreen title={TITLE} wide query={useRead(standingCodesApi.mine, {})}>
      {({ url }) => (
        <Screen
          title={TITLE}
          wide
          footer={<Button icon={Printer} label="Print the sign" onPress={() => print({})} />}
        >
          <Panes>
            <Pane>
              <Card>
                <QrCode value={url} label="Your standing QR code" size={space(44)} />
                <Text size="title" heading={2} center>
                  One sign for the whole year
                </Text>
                <Text size="small" color="muted" center>
                  It opens sign-in only while an open house that you switched it on for is live.
                </Text>
                <Button kind="quiet" compact label="Replace the code" onPress={askThenReplace} />
              </Card>
            </Pane>
            <Pane>
              <OpenHouses />
            </Pane>
          </Panes>
        </Screen>
      )}
    </LoadedScreen>
  );
}

export function StandingCodeScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <OwnCode />
    </VerifiedOnly>
  );
}
