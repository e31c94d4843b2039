import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { Checklist, ComplianceItem } from '@open-house/contract/compliance/item';
import { countOf } from '@open-house/contract/core/words';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import {
  fitsPacket,
  isUsualInPacket,
  PACKET_LINK_DAYS,
  PACKET_LINK_PURPOSE,
} from '@open-house/contract/packets/packet';
import { useLocalSearchParams } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { PrivateLinks } from '@/features/private-links/private-links';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { MessageScreen } from '@/ui/message-screen';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Toggle } from '@/ui/toggle';

function VisitorsSection({ items }: { items: ComplianceItem[] }): ReactElement {
  const deliver = useWrite(complianceApi.deliver);
  const confirm = useConfirm();

  async function deliverAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Deliver ${countOf(items.length, 'PDF')}?`,
      message: "Everyone who has signed in so far gets a copy, and that can't be taken back.",
      action: 'Deliver',
    });
    if (!isConfirmed) return;
    await Promise.all(items.map(({ id }) => deliver({ disclosureId: id, to: 'visitors' })));
    toast.success('Delivered.');
  }

  return (
    <Section title="To visitors">
      <Text color="muted">
        In the app, or on a guest's own page. Anonymous visitors stay anonymous.
      </Text>
      <Button
        kind="secondary"
        icon={Users}
        label="Deliver to visitors"
        disabled={items.length === 0}
        onPress={deliverAll}
      />
    </Section>
  );
}

function Packet({ title, listing, items }: Checklist & { title: string }): ReactElement {
  const send = useWrite(packetsApi.send);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const fitting = items.filter(fitsPacket);
  const chosen = fitting.filter((item) => choices[item.id] ?? isUsualInPacket(item));
  const documentIds = chosen.map(({ documentId }) => documentId);
  if (fitting.length === 0)
    return (
      <MessageScreen
        title={title}
        icon={Files}
        headline="No PDFs yet"
        hint="Attach them to the checklist's items, then send them from here."
      />
    );
  return (
    <Screen title={title} wide>
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <Section title="What goes in">
            <Card>
              {fitting.map((item) => (
                <Toggle
                  key={item.id}
                  label={item.title}
                  hint={`Version ${item.version}`}
                  isOn={chosen.includes(item)}
                  onChange={(isOn) => setChoices({ ...choices, [item.id]: isOn })}
                />
              ))}
            </Card>
            <Text size="small" color="muted">
              Leave out anything that another buyer has signed.
            </Text>
          </Section>
        </Pane>
        <Pane>
          <Section title="By private link">
            <PrivateLinks
              purpose={PACKET_LINK_PURPOSE}
              subjectId={listing.id}
              label="Send the packet"
              disabled={chosen.length === 0}
              explanation={`The link opens ${countOf(chosen.length, 'PDF')} for ${PACKET_LINK_DAYS} days, with no account. The delivery goes in the record under this name.`}
              known={{ listingId: listing.id, audience: 'buyers_agents' }}
              issue={(request) => send({ ...request, listingId: listing.id, documentIds })}
            />
          </Section>
          <VisitorsSection items={chosen} />
        </Pane>
      </Panes>
    </Screen>
  );
}

export function PacketScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(complianceApi.checklist, { listingId });
  return (
    <VerifiedOnly title={title}>
      <LoadedScreen title={title} query={query}>
        {(checklist) => <Packet title={title} {...checklist} />}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
