import { FACT_QUESTIONS, homeFacts, type Fact } from '@open-house/contract/compliance/facts';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { ChoiceField, YES_NO } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';

/** Asks for the facts that could add to a checklist, and saves them on the listing. */
export function FactsCard({
  listingId,
  facts,
}: {
  listingId: string;
  facts: Fact[];
}): ReactElement {
  const update = useWrite(listingsApi.update);
  const form = useForm({
    schema: homeFacts,
    onSubmit: (answers) => update({ listingId, ...answers }),
  });
  return (
    <Card>
      <Notice
        tone="warning"
        title="Items may be missing"
        text="Your answers decide what else this home needs."
      />
      {facts.map((fact) =>
        fact === 'yearBuilt' ? (
          <TextField key={fact} form={form} name={fact} label={FACT_QUESTIONS[fact]} kind="whole" />
        ) : (
          <ChoiceField
            key={fact}
            form={form}
            name={fact}
            label={FACT_QUESTIONS[fact]}
            options={YES_NO}
          />
        ),
      )}
      <Submit form={form} label="Update the checklist" />
    </Card>
  );
}
