import { dayOf, formatSpan } from '@open-house/contract/core/time';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { RouteRequest } from './route-request';
import { SlotsPanes } from './slots-panes';

const TITLE = 'Change the time';

function MoveForm({ request }: { request: ShowingRequest }): ReactElement {
  const { id: requestId, listing, showing } = request;
  const { timeZone } = listing;
  const { dismissTo } = useScreenRouter();
  const freeTimes = useRead(showingsApi.freeTimes, { requestId, from: dayOf(useNow(), timeZone) });
  const move = useWrite(showingsApi.move);
  const form = useForm({
    schema: showingsApi.move.input,
    defaults: { slots: [] },
    async onSubmit({ slots }) {
      const { expiresAt } = await move({ requestId, slots });
      toast.success(expiresAt ? 'Request sent.' : 'Showing moved.');
      dismissTo(`/showing-requests/${requestId}`);
    },
  });
  return (
    <FormScreen wide title={TITLE} form={form} submitLabel="Send request">
      <SlotsPanes
        form={form}
        timeZone={timeZone}
        freeTimes={freeTimes}
        heading={
          <>
            <HomeHeading home={listing} />
            {showing && (
              <Notice
                text={`You keep ${formatSpan(showing, timeZone)} until another time is confirmed.`}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}

export function MoveScreen(): ReactElement {
  return <RouteRequest title={TITLE}>{(request) => <MoveForm request={request} />}</RouteRequest>;
}
