import type { Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import type { Action } from '@/ui/use-action';
import { CodeEntry } from './code-entry';
import { EventHome } from './event-home';

const TITLE = 'Check in';

interface TurnedAwayProps {
  reason: string;
  event?: Event;
  onRetry?: Action;
}

export function TurnedAway({ reason, event, onRetry }: TurnedAwayProps): ReactElement {
  return (
    <Screen
      title={TITLE}
      footer={
        event && event.listing.status !== 'draft' ? (
          <Button
            label="See this home"
            onPress={() => router.replace(`/listings/${event.listingId}`)}
          />
        ) : (
          <Button label="Scan or type the code" onPress={() => router.dismissTo('/buyer/scan')} />
        )
      }
    >
      {event && <EventHome event={event} />}
      <Empty
        icon={DoorClosed}
        tone="warning"
        title="Not checked in"
        hint={reason}
        action={onRetry && <Button kind="secondary" label="Try again" onPress={onRetry} />}
      />
    </Screen>
  );
}

/** A slip in one character is put right here, without typing the code again. */
export function MistypedCode({ code, reason }: { code: string; reason: string }): ReactElement {
  return (
    <Screen title={TITLE}>
      <Notice tone="danger" text={reason} />
      <CodeEntry
        autoFocus
        typed={code}
        onCode={(checkInCode) => router.replace({ pathname: '/check-in', params: { checkInCode } })}
      />
    </Screen>
  );
}
