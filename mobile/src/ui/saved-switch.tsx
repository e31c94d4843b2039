import type { ReactElement } from 'react';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { Toggle } from './toggle';

interface SavedSwitchProps {
  label: string;
  hint?: string;
  isOn: boolean;
  save: (isOn: boolean) => Promise<unknown>;
}

/** A switch for a setting on the server. It moves at once, and back again if that is refused. */
export function SavedSwitch({ isOn, save, ...words }: SavedSwitchProps): ReactElement {
  const [isShownOn, setOn] = useOptimisticValue(isOn, save);
  return <Toggle {...words} role="switch" isOn={isShownOn} onChange={setOn} />;
}
