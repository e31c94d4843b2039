import type { AgentProfile } from '@open-house/contract/agents/agent-profile';
import { NO_BRAND } from '@open-house/contract/brands/brand';
import { brandsApi } from '@open-house/contract/brands/endpoints';
import { links } from '@open-house/contract/core/links';
import { formatPhone } from '@open-house/contract/core/phone';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import Contact from 'lucide-react-native/icons/contact';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useDownload } from '@/api/writes';
import { useDevice } from '@/device/device';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Branded } from '@/features/brands/branded';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Section } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { QrCode } from '@/ui/qr-code';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { useShare } from '@/ui/use-share';
import { PortraitButtons } from './portrait-buttons';

const TITLE = 'eCard';
const PORTRAIT = space(26);

type Ecard = AgentProfile & { name: string; url: string; color: string | null };

function CardFace({ name, photoId, brokerage, phone, url, color }: Ecard): ReactElement {
  const { action, surface } = useColors();
  const ring = { padding: space(1), borderRadius: radius.pill, backgroundColor: surface };
  return (
    <Card flush role="group" aria-label="Your eCard">
      {/* No words lie on the band, so it takes the brand's own color and not a readable shade. */}
      <View style={{ height: space(18), backgroundColor: color ?? action }} />
      <Column style={{ marginTop: -PORTRAIT / 2, padding: space(4), paddingTop: 0 }}>
        <View style={[ring, { alignSelf: 'center' }]}>
          <Avatar name={name} photoId={photoId} size={PORTRAIT} />
        </View>
        <Column gap={1}>
          <Text size="title" heading={2} center>
            {name}
          </Text>
          <Text color="muted" center>
            {brokerage}
          </Text>
          <Text bold center color="action">
            {formatPhone(phone)}
          </Text>
        </Column>
        <QrCode value={url} label="QR code of your eCard" size={space(50)} />
        <Text size="small" color="muted" center>
          Scan to save my contact and see my listings
        </Text>
      </Column>
    </Card>
  );
}

function OwnEcard({ name, profile }: { name: string; profile: AgentProfile }): ReactElement {
  const { agentCode, brokerage, photoId } = profile;
  const { serverUrl, otherApps } = useDevice();
  const share = useShare();
  const sharePicture = useDownload(ecardsApi.picture);
  const shareVcard = useDownload(ecardsApi.vcard);
  const { own = NO_BRAND, team = NO_BRAND } =
    useRead(brandsApi.mine, {}, { keepOffline: true }).data ?? {};
  const url = serverUrl + links.ecard(agentCode);
  const color = own.color ?? team.color;
  return (
    <Screen
      title={TITLE}
      wide
      footer={
        <Button icon={Share} label="Share eCard" onPress={() => sharePicture({ agentCode })} />
      }
    >
      <Panes>
        <Pane>
          <Branded color={color}>
            <CardFace
              {...profile}
              photoId={photoId ?? team.photoId}
              name={name}
              url={url}
              color={color}
            />
          </Branded>
        </Pane>
        <Pane>
          <RowGroup>
            <ListRow
              icon={Link}
              title="Share the link"
              onPress={() => share(`${name}, ${brokerage}: ${url}`)}
            />
            <ListRow
              icon={Contact}
              title="Share as a contact"
              onPress={() => shareVcard({ agentCode })}
            />
            <ListRow
              icon={Globe}
              title="See your public page"
              detail="Those who write there are filed in your client folder"
              onPress={() => leaveFor(otherApps.browse(url))}
            />
          </RowGroup>
          <Section title="Edit your card">
            <PortraitButtons hasPhoto={photoId !== null} />
            <RowGroup>
              <RouteRow icon={UserRound} title="Your name" route="/settings/profile" />
              <RouteRow icon={Pencil} title="Brokerage and phone" route="/settings/license" />
              <RouteRow icon={Palette} title="Color" route="/brand" />
            </RowGroup>
          </Section>
        </Pane>
      </Panes>
    </Screen>
  );
}

export function EcardScreen(): ReactElement {
  const { displayName, agentProfile } = useUser();
  return (
    <VerifiedOnly title={TITLE}>
      {agentProfile && <OwnEcard name={displayName} profile={agentProfile} />}
    </VerifiedOnly>
  );
}
