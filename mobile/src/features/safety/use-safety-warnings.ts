import { formatTime } from '@open-house/contract/core/time';
import { useWatch, type Watch } from './use-safety';

function alertWarning({ plan, sending }: Watch): string | null {
  if (sending === 'raiseAlert')
    return 'Your panic alert has not been sent to anyone yet. It goes out only after you sign in here again.';
  if (sending === 'saySafe')
    return `Your "I'm safe" has not been sent yet, so your contacts may be told that you need help.`;
  return plan.alert && 'Your alert stays on, and your contacts stop getting your position.';
}

function timerWarning({ plan, timer }: Watch): string | null {
  if (timer) {
    const deadline = formatTime(timer.timerDueAt, timer.home.timeZone);
    return `Your safety timer keeps running, and runs out at ${deadline} unless you sign in and tap "I'm safe".`;
  }
  return plan.events.some(({ timerDueAt }) => timerDueAt)
    ? 'Your safety timer stays on for your coming events, but this device will not remind you.'
    : null;
}

/** What signing out would leave undone. It stops no alert or timer, since anyone with the phone can do it. */
export function useSafetyWarnings(): string[] {
  const watch = useWatch();
  if (!watch) return [];
  return [
    alertWarning(watch),
    timerWarning(watch),
    watch.isHosting ? "You're hosting now, and this device will have no panic button." : null,
  ].filter((warning) => warning !== null);
}
