import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { TrackingProblem } from '@/device/tracking';
import { Notice } from '@/ui/notice';

const REMEDIES: Record<TrackingProblem, string> = {
  denied: "Allow location for Open House in your phone's settings.",
  unavailable:
    Platform.OS === 'web'
      ? "A browser can't do this. Use the phone app."
      : "Check that your phone's location services are on.",
};

export function TrackingNotice({ problem }: { problem: TrackingProblem }): ReactElement {
  return (
    <Notice tone="warning" title="Background location is not running" text={REMEDIES[problem]} />
  );
}
