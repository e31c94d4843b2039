import { countOf } from '@open-house/contract/core/words';
import { textingApi } from '@open-house/contract/texting/endpoints';
import type { TemplateKind } from '@open-house/contract/texting/message';
import type { Recipient, TextSubject } from '@open-house/contract/texting/run';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { ListRow, RowGroup } from '@/ui/list-row';
import { LateHourWarning } from './late-hour-warning';
import { MessageFields } from './message-fields';
import { RecipientSheet } from './recipient-sheet';

export const TEXTING_TITLE = 'Texting';

const TITLES: Partial<Record<TemplateKind, string>> = {
  invitation: 'Invite by text',
  offer_alert: 'Text the offer alert',
};
const NAMES_SHOWN = 3;

function listNames(people: Recipient[]): string {
  const names = people
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => name)
    .join(', ');
  return people.length > NAMES_SHOWN ? `${names} and ${people.length - NAMES_SHOWN} more` : names;
}

interface TextFormProps {
  subjectId: string;
  subject: TextSubject;
  children: ReactNode;
}

export function TextForm({ subjectId, subject, children }: TextFormProps): ReactElement {
  const {
    listing,
    facts,
    audiences,
    templates: [template],
  } = subject;
  const start = useWrite(textingApi.start);
  const [chosen, setChosen] = useState<Recipient[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const form = useForm({
    schema: textingApi.start.input,
    defaults: { ...template, recipientIds: [] },
    onSubmit: async (plan) =>
      router.replace(`/texting/${(await start({ subjectId, ...plan })).id}`),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'recipientIds' });

  function choose(people: Recipient[]): void {
    setChosen(people);
    field.onChange(people.map(({ id }) => id));
  }

  return (
    <FormScreen
      title={(template && TITLES[template.kind]) ?? TEXTING_TITLE}
      form={form}
      submitLabel="Start texting"
    >
      <HomeHeading home={listing} detail={facts.eventTime ?? undefined} />
      {children}
      <LateHourWarning {...listing} />
      <FieldFrame label="To" error={fieldState.error?.message}>
        <RowGroup>
          <ListRow
            icon={Users}
            title={chosen.length > 0 ? countOf(chosen.length, 'person', 'people') : 'Choose people'}
            detail={listNames(chosen) || 'Each gets a text of their own'}
            onPress={() => setChoosing(true)}
          />
        </RowGroup>
      </FieldFrame>
      <MessageFields form={form} subject={subject} previewFor={chosen[0]} />
      {isChoosing && (
        <RecipientSheet
          subjectId={subjectId}
          audiences={audiences}
          chosen={chosen}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormScreen>
  );
}
