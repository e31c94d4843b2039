import { formatMoney } from '@open-house/contract/core/money';
import { offersApi, revision } from '@open-house/contract/offers/endpoints';
import { termsOf } from '@open-house/contract/offers/terms';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { LoadedScreen } from '@/ui/screen';
import { useScreenRouter } from '@/ui/use-screen-router';
import type { OfferProps } from './offer-parts';
import { TermFields } from './term-fields';

const inDollars = (amount?: string | null): string | null => (amount ? formatMoney(amount) : null);

function RevisionForm({ title, offer }: OfferProps & { title: string }): ReactElement {
  const { id: offerId, buyerName, counter, listing } = offer;
  const terms = termsOf(counter ?? offer);
  const revise = useWrite(offersApi.revise);
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: revision,
    saved: {
      ...terms,
      buyerName,
      price: formatMoney(terms.price),
      firstDeposit: inDollars(terms.firstDeposit),
      secondDeposit: inDollars(terms.secondDeposit),
      loanAmount: inDollars(terms.loanAmount),
      escalationStep: inDollars(terms.escalationStep),
      escalationCap: inDollars(terms.escalationCap),
    },
    onSubmit: (revised) => revise({ offerId, ...revised }).then(goBack),
  });
  return (
    <FormScreen title={title} wide form={form} submitLabel="Send the revision">
      <TermFields form={form} listing={listing}>
        {counter && <Notice text="This starts from the seller's counter." />}
        <TextField form={form} name="buyerName" kind="words" label="Buyer's name" />
      </TermFields>
    </FormScreen>
  );
}

export function ReviseOfferScreen({ title }: { title: string }): ReactElement {
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  return (
    <LoadedScreen title={title} wide query={useRead(offersApi.get, { offerId })}>
      {(offer) => <RevisionForm title={title} offer={offer} />}
    </LoadedScreen>
  );
}
