import { reachesAnyone } from '@open-house/contract/safety/plan';
import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ComponentProps, ReactElement } from 'react';
import { useObserved } from '@/api/session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Tappable } from '@/ui/tappable';
import { PausedContacts } from './paused-contacts';
import { whyTimerReachesNobody } from './timer-words';
import { TrackingNotice } from './tracking-notice';
import { useSafety, useWatch } from './use-safety';

function FullGap({
  title,
  text,
  remedy,
}: Record<'title' | 'text' | 'remedy', string>): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={title}
      text={text}
      action={
        <Button kind="secondary" compact label={remedy} onPress={() => router.push('/safety')} />
      }
    />
  );
}

function BriefGap({ title }: ComponentProps<typeof FullGap>): ReactElement {
  return (
    <Tappable role="link" onPress={() => router.push('/safety')}>
      <Notice tone="warning" icon={ShieldAlert} text={`${title}. Fix it.`} />
    </Tappable>
  );
}

/** Before and during an event, warns of what would let the agent down in an emergency. */
export function SafetyPrompt({ isBrief }: { isBrief?: boolean }): ReactElement | null {
  const Gap = isBrief ? BriefGap : FullGap;
  const watch = useWatch();
  const trackingProblem = useObserved(useSafety().store.trackingProblem);
  if (!watch) return null;
  const { plan, now, isHosting } = watch;
  if (!isHosting && !plan.events.some(({ start }) => start > now)) return null;

  if (plan.pausedContacts.length > 0) return <PausedContacts plan={plan} />;
  if (plan.contacts.length === 0) {
    return (
      <Gap
        title="You have no emergency contacts"
        text="Your panic button has nobody to alert. Add someone before you host."
        remedy="Add an emergency contact"
      />
    );
  }
  if (plan.isTimerOn && !reachesAnyone(plan))
    return (
      <Gap
        title="Check your safety timer"
        text={whyTimerReachesNobody(plan)}
        remedy="Open Safety"
      />
    );
  return trackingProblem && <TrackingNotice problem={trackingProblem} />;
}
