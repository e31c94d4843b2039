import { isOpen, type Event } from '@open-house/contract/events/event';
import { standingCodesApi } from '@open-house/contract/standing-codes/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { SavedSwitch } from '@/ui/saved-switch';

export const mayOpenWithCode = (event: Event, agentId: string): boolean =>
  event.type === 'open_house' && event.hostId === agentId && isOpen(event);

interface StandingSwitchProps {
  event: Event;
  label?: string;
  hint?: string;
}

export function StandingSwitch({
  event,
  label = 'Use my standing QR code',
  hint = 'Your all-year sign opens this sign-in while it is live.',
}: StandingSwitchProps): ReactElement | null {
  const isOwn = mayOpenWithCode(event, useUser().id);
  const code = useRead(standingCodesApi.mine, isOwn ? {} : null).data;
  const switchFor = useWrite(standingCodesApi.switchFor);
  if (!code) return null;
  return (
    <Card>
      <SavedSwitch
        label={label}
        hint={hint}
        isOn={code.eventIds.includes(event.id)}
        save={(isOn) => switchFor({ eventId: event.id, isOn })}
      />
    </Card>
  );
}
