import { listOf } from '@open-house/contract/core/words';
import { formatAddress } from '@open-house/contract/listings/listing';
import {
  ALERT_KINDS,
  EMERGENCY_NUMBER,
  isMissed,
  isServed,
} from '@open-house/contract/safety/alert';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useObserved } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button, IconButton } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { panicText } from './alert-texts';
import { CallButton } from './call-button';
import { DeliveryResults } from './delivery-results';
import type { Firing, TextOutcome } from './panic';
import { useSafety, type Watch } from './use-safety';
import { useWhenSent } from './use-when-sent';

const SHARE_OF_SCREEN = 0.72;

const TEXT_STATES: Record<TextOutcome | 'unknown', [title: string, detail: string]> = {
  unknown: ['Your own text needs your tap', "This app can't text from your number by itself."],
  opened: [
    'Your own text needs your tap',
    "Tap Send in your messages. This app can't see if it went.",
  ],
  cancelled: ['Your own text was not sent', 'It was closed before you tapped Send.'],
  unavailable: ['Your own text was not sent', "This device couldn't open a text message."],
};

function TextStep({ firing }: { firing: Firing }): ReactElement {
  const { panic } = useSafety();
  const { sharing } = useDevice();
  const { alert, point, text } = firing;
  const [title, detail] = TEXT_STATES[text ?? 'unknown'];
  return (
    <>
      <Row gap={2} wrap>
        <Button
          kind="secondary"
          compact
          grow
          icon={MessageSquare}
          label="Open the text"
          onPress={() => void panic.text(firing, alert.recipients)}
        />
        {text === 'unavailable' && (
          <Button
            kind="secondary"
            compact
            grow
            label="Share it another way"
            onPress={() => sharing.shareText(panicText(panic.sender, alert, point))}
          />
        )}
      </Row>
      <Column gap={0}>
        <Text bold>{title}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
    </>
  );
}

function DeliveryProblem({
  firing,
  isHeldUp,
}: {
  firing: Firing;
  isHeldUp: boolean;
}): ReactElement | null {
  const { panic } = useSafety();
  const whenSent = useWhenSent();
  const { recipients } = firing.alert;
  if (recipients.length === 0) {
    return (
      <Notice
        tone="warning"
        title="No emergency contacts"
        text="Nobody was alerted. Choose who gets the text."
      />
    );
  }
  if (isHeldUp && recipients.some(isServed))
    return <Notice tone="warning" title="Alert not sent yet" text={whenSent} />;

  const missed = recipients.filter(isMissed);
  if (missed.length === 0) return null;
  const names = listOf(missed.map(({ name }) => name));
  return (
    <Notice
      tone="danger"
      text={`The alert has not reached ${names}.`}
      action={
        <Button compact label={`Text ${names}`} onPress={() => void panic.text(firing, missed)} />
      }
    />
  );
}

function AllClear({ firing }: { firing: Firing }): ReactElement {
  const { panic } = useSafety();
  const [isAsking, setAsking] = useState(false);
  if (useObserved(panic.isKioskMode)) {
    return (
      <Text size="small" color="muted" center>
        To send an all-clear, leave the kiosk.
      </Text>
    );
  }
  if (!isAsking) {
    return (
      <Button
        kind="quiet"
        compact
        icon={ShieldCheck}
        label="I'm safe now"
        onPress={() => setAsking(true)}
      />
    );
  }
  // In this order a double tap lands on "Keep the alert on".
  return (
    <>
      <Button compact label="Send all-clear" onPress={() => panic.clear(firing)} />
      <Button kind="quiet" compact label="Keep the alert on" onPress={() => setAsking(false)} />
    </>
  );
}

/** What was sent and what still needs a tap. It promises nothing beyond that. */
export function AlertPanel(props: { firing: Firing; watch: Watch }): ReactElement {
  const { panic } = useSafety();
  const { height } = useWindowDimensions();
  const { plan, isHeldUp } = props.watch;
  const alert = plan.alert?.id === props.firing.alert.id ? plan.alert : props.firing.alert;
  const firing = { ...props.firing, alert };
  const caveat = `This app has not called ${EMERGENCY_NUMBER}.`;
  const liveRegion = useLiveRegion(`${ALERT_KINDS[alert.kind]}. ${caveat}`, 'alert');
  return (
    <Column gap={1} style={{ maxHeight: height * SHARE_OF_SCREEN }}>
      <Row>
        <Column {...liveRegion} gap={0} grow>
          <Text size="title" heading={2} color="danger">
            {ALERT_KINDS[alert.kind]}
          </Text>
          <Text size="small" color="muted">
            {caveat}
          </Text>
        </Column>
        <IconButton
          label="Hide the alert"
          icon={ChevronDown}
          onPress={() => panic.showPanel(alert, false)}
        />
      </Row>
      <ScrollView contentContainerStyle={{ gap: space(3), paddingVertical: space(2) }}>
        <CallButton kind="danger" phone={EMERGENCY_NUMBER} />
        {/* A dispatcher asks for it first, and an agent does not know each house by heart. */}
        {alert.home && (
          <Text size="small" center>
            Your event is at{' '}
            <Text size="small" bold>
              {formatAddress(alert.home)}
            </Text>
          </Text>
        )}
        <TextStep firing={firing} />
        <DeliveryProblem firing={firing} isHeldUp={isHeldUp} />
        <DeliveryResults recipients={alert.recipients} isHeldUp={isHeldUp} />
      </ScrollView>
      <Divider />
      <AllClear firing={firing} />
    </Column>
  );
}
