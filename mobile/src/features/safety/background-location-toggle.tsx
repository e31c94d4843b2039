import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useState, type ReactElement } from 'react';
import { useObserved } from '@/api/session';
import { useDevice } from '@/device/device';
import type { TrackingProblem } from '@/device/tracking';
import { useConfirm } from '@/ui/confirm';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Toggle } from '@/ui/toggle';
import { TrackingNotice } from './tracking-notice';
import { useSafety } from './use-safety';

// Google Play wants this said in the app, just before the system asks.
const DISCLOSURE = {
  title: 'Use your location in the background?',
  message:
    'Open House collects your location while you host a live event, even when the app is closed or not in use, so that a panic or safety timer alert can show your emergency contacts where you are. Our server keeps only your latest position, and nobody sees it outside an alert.',
  action: 'Agree and continue',
};

export function BackgroundLocationToggle(): ReactElement {
  const { tracking } = useDevice();
  const confirm = useConfirm();
  const { store } = useSafety();
  const isOn = useObserved(store.stored)?.tracksLocation ?? false;
  const startProblem = useObserved(store.trackingProblem);
  const [refusal, setRefusal] = useState<TrackingProblem | null>(null);
  const problem = refusal ?? startProblem;

  async function choose(tracksLocation: boolean): Promise<void> {
    if (tracksLocation && tracking.isSupported && !(await confirm(DISCLOSURE))) return;
    const answer = tracksLocation ? await tracking.askPermission() : 'granted';
    setRefusal(answer === 'granted' ? null : answer);
    if (answer === 'granted') await store.change({ tracksLocation });
  }

  return (
    <Column>
      <Toggle
        role="switch"
        label="Background location"
        hint="Runs only while you host a live event. Only your latest position is kept, and nobody sees it outside an alert."
        isOn={isOn}
        onChange={choose}
      />
      <IconLine
        icon={BatteryWarning}
        color="warning"
        text="GPS in the background can drain your battery."
      />
      {problem && <TrackingNotice problem={problem} />}
    </Column>
  );
}
