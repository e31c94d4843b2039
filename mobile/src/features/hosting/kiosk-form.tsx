import type { DoorForm } from '@open-house/contract/door-questions/door-question';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import type { Event } from '@open-house/contract/events/event';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Delivery } from '@/outbox/outbox';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { GuestFields } from './guest-fields';
import { KioskFrame } from './kiosk-frame';
import { useAbandonment } from './use-abandonment';
import { useGuestForm } from './use-guest-form';

interface KioskFormProps {
  event: Event;
  doorForm: DoorForm;
  onSaved: (delivery: Delivery, visitId: string) => void;
  onAbandon: () => void;
}

export function KioskForm({ event, doorForm, onSaved, onAbandon }: KioskFormProps): ReactElement {
  // As it stood when this guest began, since a changed question would drop its answer.
  const [{ namedFirst, questions }] = useState(doorForm);
  const form = useGuestForm(event, {
    startsAnonymous: !namedFirst,
    questions,
    insist: true,
    onSaved,
  });
  const { isAboutToClear, noteActivity } = useAbandonment(onAbandon);
  const isWide = useIsWide();
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: noteActivity }),
    [subscribe, noteActivity],
  );

  const accessory = <Button kind="quiet" compact label="Cancel" onPress={onAbandon} />;
  const footer = (
    <>
      {isAboutToClear && (
        <Notice
          interrupts
          tone="warning"
          title="Still there?"
          text="Touch the screen, or this form will clear for the next guest."
        />
      )}
      <Submit form={form} label="Sign in" />
    </>
  );
  return (
    <View style={{ flex: 1 }} onTouchStart={noteActivity} onPointerDown={noteActivity}>
      <KioskFrame event={event} title="Sign in" accessory={accessory} footer={footer}>
        <Text size={isWide ? 'small' : 'caption'} color="muted">
          {agencyNotice(event.listing.state)}
        </Text>
        <GuestFields
          form={form}
          state={event.listing.state}
          namedFirst={namedFirst}
          questions={questions}
        />
      </KioskFrame>
    </View>
  );
}
