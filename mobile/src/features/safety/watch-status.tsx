import { formatTime } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { ALERT_KINDS } from '@open-house/contract/safety/alert';
import type { ReactElement, ReactNode } from 'react';
import { useObserved } from '@/api/session';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { Text } from '@/ui/text';
import type { Color } from '@/ui/theme';
import { describeDeadline } from './timer-words';
import { useSafety, type Watch } from './use-safety';
import { useWhenSent } from './use-when-sent';

interface StatusProps {
  title: string;
  detail: string;
  color: Color;
  children?: ReactNode;
}

function Status({ title, detail, color, children }: StatusProps): ReactElement {
  const liveRegion = useLiveRegion(dotted(title, detail));
  return (
    <Row>
      <Column {...liveRegion} gap={0} grow>
        <Text size="small" bold color={color}>
          {title}
        </Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** One line above the panic button, when something waits on the agent or on the signal. */
export function WatchStatus({ plan, now, timer, sending, isHeldUp }: Watch): ReactNode {
  const { panic } = useSafety();
  const isKioskMode = useObserved(panic.isKioskMode);
  const whenSent = useWhenSent();
  const { alert } = plan;
  const isOverdue = timer !== undefined && timer.end <= now;

  // A kiosk must not give away an alert that the agent fired silently from their own phone.
  if (isKioskMode) {
    const detail = 'Leave the kiosk to answer your safety timer.';
    return isOverdue && <Status color="warning" title="For the host" detail={detail} />;
  }
  if (alert) {
    const since = `On since ${formatTime(alert.firedAt, alert.home?.timeZone)}`;
    return (
      <Status
        color="danger"
        title={ALERT_KINDS[alert.kind]}
        detail={isHeldUp ? `${since}. Not sent yet.` : since}
      >
        <Button
          kind="secondary"
          compact
          label="Open alert"
          onPress={() => panic.showPanel(alert, true)}
        />
      </Status>
    );
  }
  if (isOverdue) {
    return (
      <Status color="warning" title="Are you safe?" detail={describeDeadline(plan, timer)}>
        <Button compact label="I'm safe" onPress={() => panic.saySafe({ eventId: timer.id })} />
      </Status>
    );
  }
  if (!sending) return null;
  const risk = plan.isTimerOn ? ' Until then, your timer can still alert your contacts.' : '';
  const detail = isHeldUp ? whenSent + risk : 'Sending it now…';
  return <Status color="warning" title={`"I'm safe" isn't sent yet`} detail={detail} />;
}
