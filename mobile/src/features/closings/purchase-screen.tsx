import type { Client } from '@open-house/contract/clients/endpoints';
import { purchase } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { dayOf } from '@open-house/contract/core/time';
import { stateOfZip } from '@open-house/contract/listings/state-of-zip';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { SideBySide } from '@/features/listings/side-by-side';
import { RouteClient } from '@/features/showings/route-client';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Pane, Panes } from '@/ui/panes';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { OfferFields, UsualSteps, type OfferValues } from './offer-fields';

function PurchaseForm({ title, client }: { title: string; client?: Client }): ReactElement {
  const start = useWrite(closingsApi.startPurchase);
  const { replace } = useScreenRouter();
  const form = useForm<OfferValues>({
    schema: purchase,
    defaults: {
      acceptedOn: dayOf(useNow()),
      financed: true,
      buyerId: client?.id,
      buyerName: client?.displayName,
    },
    onSubmit: (values) => start(purchase.cast(values)).then(({ id }) => replace(`/closings/${id}`)),
  });
  const { control, setValue } = form;
  const [typedState, zip] = useWatch({ control, name: ['state', 'zip'] });
  const state = typedState?.trim().toUpperCase() ?? '';
  const zipsState = stateOfZip(zip?.trim().slice(0, 5) ?? '');
  useEffect(() => {
    if (zipsState) setValue('state', zipsState, { shouldValidate: true });
  }, [zipsState, setValue]);

  return (
    <FormScreen title={title} wide form={form} submitLabel="Start the closing">
      <Panes>
        <Pane>
          <Text color="muted">
            For your buyer's accepted offer on a home that is not listed here.
          </Text>
          <TextField form={form} name="address" kind="words" label="Street address" next="city" />
          <TextField form={form} name="city" kind="words" label="City" next="zip" />
          <SideBySide>
            <TextField
              form={form}
              name="zip"
              kind="zip"
              autoComplete="off"
              label="ZIP"
              next="price"
            />
            <TextField form={form} name="state" kind="code" label="State" next="price" />
          </SideBySide>
        </Pane>
        <Pane>
          <OfferFields form={form} state={state} />
          <UsualSteps
            form={form}
            state={state}
            effect={`Only you${client ? `, ${client.displayName}` : ''} and those you invite see this home.`}
          />
        </Pane>
      </Panes>
    </FormScreen>
  );
}

export function PurchaseScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title}>
      <RouteClient title={title} question="Whose purchase is it?">
        {(client) => <PurchaseForm title={title} client={client} />}
      </RouteClient>
    </VerifiedOnly>
  );
}
