import { firstNameOf } from '@open-house/contract/contacts/first-name';
import { isRefusal, NOT_FOUND } from '@open-house/contract/core/errors';
import { formatPhone } from '@open-house/contract/core/phone';
import type { Instant } from '@open-house/contract/core/time';
import { formatPlace } from '@open-house/contract/listings/listing';
import {
  ALERT_KINDS,
  alertWords,
  describeFiring,
  describePoint,
  EMERGENCY_NUMBER,
  isEmergency,
  LONG_HEADLINE,
  type SharedAlert,
} from '@open-house/contract/safety/alert';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { formatPosition, mapLink } from '@open-house/contract/safety/whereabouts';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { CallButton } from './call-button';

const TITLE = 'Alert';

const URGENT = { icon: Siren, ink: 'onDanger', fill: 'danger' } as const;
const CALM = { icon: ShieldCheck, ink: 'action', fill: 'actionSoft' } as const;

interface AlertProps {
  alert: SharedAlert;
  now: Instant;
}

function Headline({ alert, now }: AlertProps): ReactElement {
  const colors = useColors();
  const { headline, advice } = alertWords(alert);
  const liveRegion = useLiveRegion(headline, 'alert');
  const { icon, ink, fill } = isEmergency(alert) ? URGENT : CALM;
  return (
    <Column
      gap={2}
      align="center"
      justify="center"
      style={{
        flexGrow: 1,
        padding: space(5),
        borderRadius: radius.card,
        backgroundColor: colors[fill],
      }}
    >
      <Icon of={icon} size={44} color={ink} />
      <Text
        {...liveRegion}
        size={headline.length > LONG_HEADLINE ? 'title' : 'display'}
        center
        color={ink}
        style={{ alignSelf: 'stretch' }}
      >
        {headline}
      </Text>
      <Text center color={ink}>
        {advice}
      </Text>
      <Text size="small" bold center color={ink}>
        {describeFiring(alert, now)}
      </Text>
    </Column>
  );
}

function Whereabouts({ alert, now }: AlertProps): ReactElement {
  const { otherApps } = useDevice();
  const { home, point } = alert;
  const map = mapLink(alert);
  return (
    <Card>
      {home && (
        <Column gap={0}>
          <Text size="title" heading={2} selectable>
            {home.address}
          </Text>
          <Text color="muted">{formatPlace(home)}</Text>
        </Column>
      )}
      <Column gap={0}>
        {point && (
          <Text size="small" bold selectable>
            {formatPosition(point)}
          </Text>
        )}
        <Text size="small" color="muted">
          {describePoint(alert, now)}
        </Text>
      </Column>
      {map && (
        <Button
          kind="secondary"
          compact
          icon={MapPin}
          label="Open the map"
          onPress={() => otherApps.browse(map)}
        />
      )}
    </Card>
  );
}

function AlertDetails({ alert }: { alert: SharedAlert }): ReactElement {
  const now = useNow();
  const isUrgent = isEmergency(alert);
  return (
    <Screen
      title={alert.clearedAt ? 'All clear' : ALERT_KINDS[alert.kind]}
      footer={
        <>
          {alert.agentPhone && (
            <CallButton phone={alert.agentPhone} name={firstNameOf(alert.agentName)} />
          )}
          {isUrgent && <CallButton kind="danger" phone={EMERGENCY_NUMBER} />}
        </>
      }
    >
      <Headline alert={alert} now={now} />
      {isUrgent && <Whereabouts alert={alert} now={now} />}
      {alert.agentPhone && (
        <Text size="small" color="muted" center selectable>
          Their number is {formatPhone(alert.agentPhone)}.
        </Text>
      )}
    </Screen>
  );
}

export function AlertScreen(): ReactElement {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  const query = useRead(safetyApi.alert, { alertId });
  if (isRefusal(query.error, NOT_FOUND)) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon={Hourglass}
          tone="neutral"
          title="This alert is no longer shown"
          hint="An alert is kept for a day, for the sender's emergency contacts. If you haven't heard from the sender, call them."
        />
      </Screen>
    );
  }
  return (
    <LoadedScreen title={TITLE} query={query}>
      {(alert) => <AlertDetails alert={alert} />}
    </LoadedScreen>
  );
}
