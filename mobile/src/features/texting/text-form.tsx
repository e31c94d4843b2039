import { textingApi } from '@open-house/contract/texting/endpoints';
import type { TemplateKind } from '@open-house/contract/texting/message';
import type { Recipient, TextSubject } from '@open-house/contract/texting/run';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Pane, Panes } from '@/ui/panes';
import { useScreenRouter } from '@/ui/use-screen-router';
import { LateHourWarning } from './late-hour-warning';
import { MessageFields } from './message-fields';
import { RecipientsField } from './recipients-field';

const TITLES: Partial<Record<TemplateKind, string>> = {
  invitation: 'Invite by text',
  offer_alert: 'Text the offer alert',
};

interface TextFormProps {
  title: string;
  subjectId: string;
  subject: TextSubject;
  children: ReactNode;
}

export function TextForm({ title, subjectId, subject, children }: TextFormProps): ReactElement {
  const {
    listing,
    facts,
    audiences,
    suggested,
    templates: [template],
  } = subject;
  const { replace } = useScreenRouter();
  const start = useWrite(textingApi.start);
  const [chosen, setChosen] = useState(suggested);
  const form = useForm({
    schema: textingApi.start.input,
    defaults: { ...template, recipientIds: suggested.map(({ id }) => id) },
    onSubmit: async (plan) => replace(`/texting/${(await start({ subjectId, ...plan })).id}`),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'recipientIds' });

  function choose(people: Recipient[]): void {
    setChosen(people);
    field.onChange(people.map(({ id }) => id));
  }

  return (
    <FormScreen
      title={(template && TITLES[template.kind]) ?? title}
      wide
      form={form}
      submitLabel="Start texting"
    >
      <Panes>
        <Pane>
          <HomeHeading home={listing} detail={facts.eventTime ?? undefined} />
          {children}
          <LateHourWarning {...listing} />
          <RecipientsField
            subjectId={subjectId}
            audiences={audiences}
            chosen={chosen}
            onChange={choose}
            error={fieldState.error?.message}
          />
        </Pane>
        <Pane>
          <MessageFields form={form} subject={subject} previewFor={chosen[0]} />
        </Pane>
      </Panes>
    </FormScreen>
  );
}
