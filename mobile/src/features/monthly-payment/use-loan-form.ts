import { formatMoney } from '@open-house/contract/core/money';
import {
  EXAMPLE_RATE,
  LOAN_YEARS,
  loanTerms,
  type LoanTerms,
} from '@open-house/contract/monthly-payment/monthly-payment';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDevice } from '@/device/device';
import { useForm, type Form } from '@/ui/form/use-form';

const RATE_KEY = 'mortgage-rate';

/** Its terms follow each keystroke, and are null while a field is wrong. The device keeps the rate. */
export function useLoanForm(downPayment: string): {
  form: Form<LoanTerms>;
  terms: LoanTerms | null;
} {
  const { storage } = useDevice();
  const form = useForm({
    schema: loanTerms,
    defaults: { downPayment: formatMoney(downPayment), rate: EXAMPLE_RATE, years: LOAN_YEARS[0] },
    onSubmit: () => Keyboard.dismiss(),
  });
  const { control, subscribe, setValue, trigger } = form;
  const typed = useWatch({ control });

  useEffect(() => {
    void storage.getItem(RATE_KEY).then((rate) => rate && setValue('rate', Number(rate)));
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (name === 'rate' && loanTerms.isValidSync(values))
          void storage.setItem(RATE_KEY, String(loanTerms.cast(values).rate));
      },
    });
  }, [storage, subscribe, setValue]);

  useEffect(() => void trigger(), [trigger, typed.downPayment, typed.rate]);

  return { form, terms: loanTerms.isValidSync(typed) ? loanTerms.cast(typed) : null };
}
