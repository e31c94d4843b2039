import type { Event } from '@open-house/contract/events/event';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import type { Delivery } from '@/outbox/outbox';
import { FormScreen } from '@/ui/form/form-screen';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { GuestFields } from './guest-fields';
import { HostedEvent } from './hosted-event';
import { useGuestForm } from './use-guest-form';
import { useWelcome } from './use-welcome';

const TITLE = 'Guest without app';

const SAVED: Record<Delivery, string> = {
  sent: 'Guest signed in.',
  queued: "Guest saved. It will be sent when there's a signal.",
};

function GuestEntry({ event }: { event: Event }): ReactElement {
  const { goBack } = useScreenRouter();
  const doorForm = useWelcome(event.id).form;
  const form = useGuestForm(event, {
    startsAnonymous: false,
    questions: doorForm.questions,
    insist: false,
    onSaved(delivery) {
      toast.success(SAVED[delivery]);
      goBack();
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Sign in guest">
      <HomeHeading home={event.listing} />
      <GuestFields form={form} state={event.listing.state} {...doorForm} />
    </FormScreen>
  );
}

export function GuestScreen(): ReactElement {
  return <HostedEvent title={TITLE}>{(event) => <GuestEntry event={event} />}</HostedEvent>;
}
