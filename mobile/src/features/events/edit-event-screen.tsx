import { formatSpan } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { isOpen, type Event } from '@open-house/contract/events/event';
import { isSameSpan } from '@open-house/contract/events/span';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Divider } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { CapacityField } from './capacity-field';
import { ClashWarning } from './clash-warning';
import { EventHeading } from './event-heading';
import { HomeTimeField } from './home-time-field';
import { RouteEvent } from './route-event';
import { SpanFields } from './span-fields';
import { StopButtons } from './stop-buttons';

const TITLE = 'Edit event';

function EditForm({ event }: { event: Event }): ReactElement {
  const { id: eventId, listing, type, capacity } = event;
  const { timeZone } = listing;
  const { goBack } = useScreenRouter();
  const update = useWrite(eventsApi.update);
  const form = useForm({
    schema: eventsApi.update.input,
    defaults: { start: event.start, end: event.end, capacity },
    async onSubmit(plan) {
      await update({ eventId, ...plan });
      toast.success(isSameSpan(plan, event) ? 'Event saved.' : 'Event moved.');
      goBack();
    },
  });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save changes">
      <HomeHeading home={listing} detail={formatSpan(event, timeZone)} />
      {event.status === 'live' ? (
        <HomeTimeField form={form} name="end" label="Ends" timeZone={timeZone} />
      ) : (
        <SpanFields form={form} timeZone={timeZone} offersWeekends={type === 'open_house'} />
      )}
      <ClashWarning
        listing={listing}
        span={{ start, end }}
        hostId={event.hostId}
        exceptEventId={eventId}
      />
      {!isSameSpan({ start, end }, event) && (
        <Notice text="The seller and everyone who RSVP'd will be told the new time." />
      )}
      {type === 'open_house' && <CapacityField form={form} name="capacity" />}
      <Divider />
      <StopButtons event={event} />
    </FormScreen>
  );
}

function Unchangeable({ event }: { event: Event }): ReactElement {
  return (
    <Screen title={TITLE}>
      <HomeHeading home={event.listing} />
      <Card>
        <EventHeading event={event} />
      </Card>
      <Notice
        text={
          isOpen(event)
            ? "Only the listing's agent can move or cancel this event."
            : 'This event can no longer be changed.'
        }
      />
      {event.viewerPart === 'host' && <StopButtons event={event} />}
    </Screen>
  );
}

export function EditEventScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE} orAssistant>
      <RouteEvent title={TITLE}>
        {(event) =>
          event.mayChange && isOpen(event) ? (
            // A copy kept offline may be stale, and saving its times would move the event back.
            <EditForm key={[event.start, event.end, event.capacity].join()} event={event} />
          ) : (
            <Unchangeable event={event} />
          )
        }
      </RouteEvent>
    </VerifiedOnly>
  );
}
