import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Step } from '@open-house/contract/closings/step';
import type { Day } from '@open-house/contract/core/days';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { SavedSwitch } from '@/ui/saved-switch';
import { useToday } from './use-today';

interface DoneSwitchProps {
  closing: Closing;
  step: Step;
  onSaved?: (doneOn: Day | null) => void;
}

export function DoneSwitch({ closing, step, onSaved }: DoneSwitchProps): ReactElement {
  const tickStep = useWrite(closingsApi.tickStep);
  const today = useToday(closing.listing);

  async function save(done: boolean): Promise<void> {
    await tickStep({ closingId: closing.id, milestoneId: step.id, done });
    onSaved?.(done ? today : null);
  }
  return (
    <SavedSwitch
      label={step.kind === 'deposit' ? 'Received' : 'Done'}
      isOn={step.done}
      save={save}
    />
  );
}
