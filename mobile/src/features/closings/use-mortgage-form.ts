import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { mortgage, MORTGAGE_CHANGED, type Mortgage } from '@open-house/contract/closings/mortgage';
import type { LenderForm } from '@open-house/contract/closings/mortgage-clock';
import { isRefusal } from '@open-house/contract/core/errors';
import { useConnection } from '@/api/session';
import { useWrite } from '@/api/writes';
import { useForm, type Form } from '@/ui/form/use-form';
import { useScreenRouter } from '@/ui/use-screen-router';
import { markSent } from './mark-sent';
import { useToday } from './use-today';

/** If someone else has saved meanwhile, their dates join what was typed here, to be checked. */
export function useMortgageForm(closing: Closing, sent?: LenderForm): Form<Mortgage> {
  const closingId = closing.id;
  const { call } = useConnection();
  const save = useWrite(closingsApi.saveMortgage);
  const { goBack } = useScreenRouter();
  const today = useToday(closing.listing);
  const startFrom = (saved: Closing): Mortgage =>
    sent ? markSent(saved.mortgage, sent, today) : saved.mortgage;

  const form: Form<Mortgage> = useForm({
    schema: mortgage,
    defaults: startFrom(closing),
    async onSubmit({ financed, ...loan }) {
      try {
        // Cash hides the loan's fields, so what was typed there is neither judged nor saved.
        await save({ closingId, ...(financed ? loan : closing.mortgage), financed });
        goBack();
      } catch (error) {
        if (isRefusal(error, MORTGAGE_CHANGED))
          form.reset(startFrom(await call(closingsApi.get, { closingId })), {
            keepDirtyValues: true,
          });
        throw error;
      }
    },
  });
  return form;
}
