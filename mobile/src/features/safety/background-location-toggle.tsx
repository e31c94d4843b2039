import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useState, type ReactElement } from 'react';
import { useObserved } from '@/api/session';
import { useDevice } from '@/device/device';
import type { TrackingProblem } from '@/device/tracking';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Toggle } from '@/ui/toggle';
import { TrackingNotice } from './tracking-notice';
import { useSafety } from './use-safety';

export function BackgroundLocationToggle(): ReactElement {
  const { tracking } = useDevice();
  const { store } = useSafety();
  const isOn = useObserved(store.stored)?.tracksLocation ?? false;
  const startProblem = useObserved(store.trackingProblem);
  const [refusal, setRefusal] = useState<TrackingProblem | null>(null);
  const problem = refusal ?? startProblem;

  async function choose(tracksLocation: boolean): Promise<void> {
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
