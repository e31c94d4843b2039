import type { Client } from '@open-house/contract/clients/endpoints';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingWeekendDays } from '@open-house/contract/events/days';
import { toursApi } from '@open-house/contract/tours/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { RouteClient } from '@/features/showings/route-client';
import { DateTimeField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { deviceZone } from './device-zone';

function NewTourForm({ title, client }: { title: string; client?: Client }): ReactElement {
  const timeZone = deviceZone();
  const [day] = comingWeekendDays(useNow(), timeZone);
  const create = useWrite(toursApi.create);
  const { replace } = useScreenRouter();
  const form = useForm({
    schema: toursApi.create.input,
    defaults: { start: fromWallClock(`${day}T10:00`, timeZone) },
    async onSubmit({ start, clientName }) {
      const { id } = await create({ start, clientName, timeZone, buyerId: client?.id });
      replace(`/tours/${id}/homes`);
    },
  });
  return (
    <FormScreen title={title} form={form} submitLabel="Choose homes">
      {client ? (
        <Text size="title" heading={2}>
          For {client.displayName}
        </Text>
      ) : (
        <TextField form={form} name="clientName" kind="words" label="Client's name (optional)" />
      )}
      <DateTimeField form={form} name="start" label="Starts" timeZone={timeZone} />
      <IconLine
        icon={ShieldCheck}
        text="Nobody hears of it until you request the showings. Listing agents then see your client's name, and sellers only the time and that you are coming."
      />
      {!client && (
        <IconLine icon={Signature} text="You need a written buyer agreement before you tour." />
      )}
    </FormScreen>
  );
}

export function NewTourScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title}>
      <RouteClient title={title} question="Who is the tour for?">
        {(client) => <NewTourForm title={title} client={client} />}
      </RouteClient>
    </VerifiedOnly>
  );
}
