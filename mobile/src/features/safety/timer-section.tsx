import { formatSpan, MINUTE } from '@open-house/contract/core/time';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import {
  reachesAnyone,
  TIMER_ALERTS_AFTER,
  TIMER_REMINDS_AFTER,
} from '@open-house/contract/safety/plan';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column, Divider, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SavedSwitch } from '@/ui/saved-switch';
import { Text } from '@/ui/text';
import { ResumeContactsButton } from './paused-contacts';
import { describeDeadline, whyTimerReachesNobody } from './timer-words';
import { useSafety, type Watch } from './use-safety';

const STEPS = [
  { icon: ShieldCheck, text: 'When an event ends, tap "I\'m safe".' },
  { icon: BellRing, text: `After ${TIMER_REMINDS_AFTER / MINUTE} minutes, we remind you.` },
  { icon: Siren, text: `After ${TIMER_ALERTS_AFTER / MINUTE}, we alert your contacts.` },
];

function TimedEventSummary({ plan, now, timer }: Watch): ReactElement {
  const { panic } = useSafety();
  const event = timer ?? plan.events.find(({ timerDueAt }) => timerDueAt);
  if (!event) return <IconLine icon={Timer} text="It starts by itself with your next event." />;
  return (
    <>
      <Row align="flex-start">
        <Column gap={0} grow>
          <Text bold>{event.home.address}</Text>
          <Text size="small" color="muted">
            {formatSpan(event, event.home.timeZone)}
          </Text>
        </Column>
        {timer ? <Badge tone="positive" icon={Timer} label="Running" /> : <Badge label="Next" />}
      </Row>
      {timer && reachesAnyone(plan) && <Text size="small">{describeDeadline(plan, timer)}</Text>}
      {/* After the end, the panic control asks on every screen. */}
      {timer && now < timer.end && (
        <Button
          kind="secondary"
          compact
          label="I'm safe, and leaving early"
          onPress={() => panic.saySafe({ eventId: timer.id })}
        />
      )}
    </>
  );
}

export function TimerSection(watch: Watch): ReactElement {
  const { plan } = watch;
  const setTimer = useWrite(safetyApi.setTimer);
  return (
    <Section title="Safety timer">
      <Card>
        <SavedSwitch
          label="Check on me after each event"
          hint="It works even if your phone is dead."
          isOn={plan.isTimerOn}
          save={(isOn) => setTimer({ isOn })}
        />
        <Column gap={2}>
          {STEPS.map((step) => (
            <IconLine key={step.text} {...step} />
          ))}
        </Column>
        {plan.isTimerOn && (
          <>
            {!reachesAnyone(plan) && (
              <Notice
                tone="warning"
                text={whyTimerReachesNobody(plan)}
                action={plan.pausedContacts.length > 0 && <ResumeContactsButton plan={plan} />}
              />
            )}
            <PushPrompt
              isVital
              reason="Without notifications you get no reminder, and may raise a false alarm."
            />
            <Divider />
            <TimedEventSummary {...watch} />
          </>
        )}
      </Card>
    </Section>
  );
}
