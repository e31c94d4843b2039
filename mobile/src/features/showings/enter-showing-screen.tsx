import { usualOpenHouse } from '@open-house/contract/events/days';
import { formatPhone } from '@open-house/contract/core/phone';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { SHOWING_KINDS } from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { HomeTimeField } from '@/features/events/home-time-field';
import { KnownRecipients } from '@/features/link-recipients/known-recipients';
import { HomeHeading } from '@/features/listings/home-heading';
import { TileField } from '@/features/listings/tile-field';
import { useCanSend } from '@/features/notifications/use-can-send';
import { RouteRules, type RulesProps } from '@/features/showing-rules/route-rules';
import { CheckboxField } from '@/ui/form/choice-field';
import { fillIn } from '@/ui/form/fill-in';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { toast } from '@/ui/toast';
import { Toggle } from '@/ui/toggle';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { HOST_ATTENDS } from './host-attends';
import { lengthTiles } from './length-tiles';

function EntryForm({ title, listing, rules }: RulesProps): ReactElement {
  const { id: listingId, timeZone } = listing;
  const { replace } = useScreenRouter();
  const enter = useWrite(showingsApi.enter);
  const ways = [useCanSend('email') && 'email', useCanSend('sms') && 'mobile number'].filter(
    Boolean,
  );
  const form = useForm({
    schema: showingsApi.enter.input,
    defaults: {
      kind: 'showing',
      slot: usualOpenHouse(useNow(), timeZone).start,
      minutes: rules.minutes,
      hostAttends: false,
    },
    async onSubmit(entry) {
      const { id } = await enter({ listingId, ...entry });
      toast.success('Booked.');
      replace(`/showing-requests/${id}`);
    },
  });
  const isBuyer = useWatch({ control: form.control, name: 'isBuyer' }) === true;

  function setIsBuyer(isOn: boolean): void {
    form.setValue('isBuyer', isOn);
    form.setValue('hostAttends', isOn);
    form.setValue('sendTo', null);
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Book it">
      <HomeHeading home={listing} />
      <TileField
        form={form}
        name="kind"
        label="Kind of visit"
        tiles={Object.entries(SHOWING_KINDS)}
      />
      <HomeTimeField form={form} name="slot" label="Starts" timeZone={timeZone} />
      <TileField
        form={form}
        name="minutes"
        label="Length"
        columns={3}
        tiles={lengthTiles(rules.minutes, 120, 180)}
      />
      {!isBuyer && (
        <KnownRecipients
          wanted={{ listingId, audience: 'buyers_agents' }}
          onPick={(agent) =>
            fillIn(form, { ...agent, phone: agent.phone && formatPhone(agent.phone) })
          }
        />
      )}
      <TextField
        form={form}
        name="name"
        kind="words"
        label="Who is coming"
        hint={isBuyer ? undefined : 'The sellers see this name and the firm.'}
      />
      <Toggle
        label="They are a buyer, not an agent"
        hint="Sellers never see a buyer's name."
        isOn={isBuyer}
        onChange={setIsBuyer}
      />
      {!isBuyer && (
        <TextField form={form} name="brokerage" kind="words" label="Their firm (optional)" />
      )}
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="off"
        label="Their phone (optional)"
      />
      {!isBuyer && ways.length > 0 && (
        <TextField
          form={form}
          name="sendTo"
          kind="email"
          autoComplete="off"
          label="Send their private link to (optional)"
          hint={`Their ${ways.join(' or ')}, if they agree. They can then move it, cancel it and give feedback.`}
        />
      )}
      <CheckboxField form={form} name="hostAttends" {...HOST_ATTENDS} />
    </FormScreen>
  );
}

export function EnterShowingScreen(): ReactElement {
  return <RouteRules title="Enter a showing" screen={EntryForm} />;
}
