import type { Input } from '@open-house/contract/core/endpoint';
import { later, MINUTE } from '@open-house/contract/core/time';
import { OPEN_HOUSE_LENGTH, usualOpenHouse } from '@open-house/contract/events/days';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_TYPES, type EventType } from '@open-house/contract/events/event';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { may } from '@open-house/contract/parties/parts';
import { SHOWING_MINUTES } from '@open-house/contract/showing-rules/rules';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { RouteListing } from '@/features/listings/route-listing';
import { Button } from '@/ui/button';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Segments } from '@/ui/segments';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { CapacityField } from './capacity-field';
import { ClashWarning } from './clash-warning';
import { describeNewEvent } from './describe-new-event';
import { HostChoice } from './host-choice';
import { OffTheMarket } from './off-the-market';
import { SecondDayFields } from './second-day-fields';
import { SpanFields } from './span-fields';

const TITLE = 'New event';

const TYPES: Record<EventType, { length: number; hint: string }> = {
  open_house: { length: OPEN_HOUSE_LENGTH, hint: 'It shows on the listing, and anyone can RSVP.' },
  private: { length: SHOWING_MINUTES * MINUTE, hint: 'Only you and the seller see it in the app.' },
};

function NewEventForm({ listing }: { listing: ListingDetail }): ReactElement {
  const { replace } = useScreenRouter();
  const create = useWrite(eventsApi.create);
  const ownId = useUser().id;

  async function publish(plan: Input<typeof eventsApi.create>): Promise<void> {
    const { id } = await create({ listingId: listing.id, ...plan });
    if (plan.hostId === ownId && Date.parse(plan.start) <= Date.now())
      return replace(`/events/${id}/console`);
    toast.success(describeNewEvent(listing));
    replace(`/events/${id}`);
  }

  const form = useForm({
    schema: eventsApi.create.input,
    defaults: {
      type: 'open_house',
      hostId: may(listing.yourPart, 'manage') ? ownId : listing.agentId,
      ...usualOpenHouse(useNow(), listing.timeZone),
    },
    onSubmit: publish,
  });
  const { control } = form;
  const [type, start, end, hostId, secondDay] = useWatch({
    control,
    name: ['type', 'start', 'end', 'hostId', 'secondDay'],
  });
  const { isSubmitting } = useFormState({ control });

  function chooseType(chosen: EventType): void {
    if (chosen === type) return;
    form.setValue('type', chosen);
    form.setValue('capacity', null);
    form.setValue('secondDay', null);
    if (start) form.setValue('end', later(start, TYPES[chosen].length));
  }

  function startNow(): Promise<void> {
    const thisMinute = new Date(new Date().setUTCSeconds(0, 0)).toISOString();
    form.setValue('start', thisMinute);
    form.setValue('end', later(thisMinute, TYPES[type].length));
    return form.submit();
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={listing.status === 'draft' ? 'Save event' : 'Publish'}
      actions={<Button kind="quiet" compact icon={DoorOpen} label="Start now" onPress={startNow} />}
    >
      <HomeHeading home={listing} />
      {listing.status === 'draft' && (
        <Notice text="This listing is a draft. Buyers will see the event once the listing is active." />
      )}
      <FieldFrame label="Type" hint={TYPES[type].hint}>
        <Segments label="Type" options={EVENT_TYPES} value={type} onChange={chooseType} />
      </FieldFrame>
      <SpanFields form={form} timeZone={listing.timeZone} offersWeekends={type === 'open_house'} />
      {type === 'open_house' && <SecondDayFields form={form} timeZone={listing.timeZone} />}
      <HostChoice
        listingId={listing.id}
        hostId={hostId}
        onChange={(chosenId) => form.setValue('hostId', chosenId)}
      />
      {/* Once it is saved, the event would clash with itself. */}
      {!isSubmitting && <ClashWarning listing={listing} span={{ start, end }} hostId={hostId} />}
      {!isSubmitting && secondDay && (
        <ClashWarning listing={listing} span={secondDay} hostId={hostId} />
      )}
      {type === 'open_house' && <CapacityField form={form} name="capacity" />}
    </FormScreen>
  );
}

export function NewEventScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE} orAssistant>
      <RouteListing title={TITLE}>
        {(listing) =>
          hasLeftMarket(listing.status) ? (
            <OffTheMarket title={TITLE} listing={listing} />
          ) : (
            <NewEventForm listing={listing} />
          )
        }
      </RouteListing>
    </VerifiedOnly>
  );
}
