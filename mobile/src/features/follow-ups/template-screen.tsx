import { valuesOf } from '@open-house/contract/core/words';
import { DELIVERY_KINDS } from '@open-house/contract/deliveries/endpoints';
import { followUpsApi, type SavedTemplate } from '@open-house/contract/follow-ups/endpoints';
import { EXAMPLE_FILLINGS, type FollowUpKind } from '@open-house/contract/follow-ups/follow-up';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { useScreenRouter } from '@/ui/use-screen-router';
import { EmailPreview } from './email-preview';
import { describeTiming } from './timing';

const DAYS: Record<FollowUpKind, number[]> = { thank_you: [0, 1], second_note: [2, 3, 5, 7] };

const PLACEHOLDERS = valuesOf(EXAMPLE_FILLINGS).flatMap((name) =>
  EXAMPLE_FILLINGS[name] ? `{${name}}` : [],
);

function TemplateForm({
  saved,
  repliesGoTo,
}: {
  saved: SavedTemplate;
  repliesGoTo: string | null;
}): ReactElement {
  const { goBack } = useScreenRouter();
  const save = useWrite(followUpsApi.save);
  const form = useForm({
    schema: followUpsApi.save.input,
    saved: { ...saved, isOn: true },
    onSubmit: (template) => save(template).then(goBack),
  });
  const [subject, body, postalAddress] = useWatch({
    control: form.control,
    name: ['subject', 'body', 'postalAddress'],
  });
  const turnOff = (
    <Button
      kind="secondary"
      grow
      label="Turn off"
      onPress={() => save({ ...saved, isOn: false }).then(goBack)}
    />
  );
  return (
    <FormScreen
      title={DELIVERY_KINDS[saved.kind]}
      wide
      form={form}
      submitLabel={saved.isOn ? 'Save' : 'Turn on'}
      beside={saved.isOn ? turnOff : undefined}
    >
      <Panes>
        <Pane pinned>
          <EmailPreview {...{ subject, body, postalAddress, repliesGoTo }} />
        </Pane>
        <Pane>
          <TextField
            form={form}
            name="postalAddress"
            kind="words"
            label="Your postal address"
            hint="The law asks for one in each email. Your office's will do."
          />
          <ChoiceField
            form={form}
            name="days"
            label="When"
            options={DAYS[saved.kind].map((days) => [days, describeTiming(days)] as const)}
          />
          <TextField form={form} name="subject" label="Subject" next="body" />
          <TextField
            form={form}
            name="body"
            kind="paragraph"
            label="Message"
            hint={`These are filled in for each visitor: ${PLACEHOLDERS.join(' ')}`}
            style={{ minHeight: space(56) }}
          />
        </Pane>
      </Panes>
    </FormScreen>
  );
}

export function TemplateScreen({ title }: { title: string }): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const query = useRead(followUpsApi.templates, {});
  return (
    <VerifiedOnly title={title}>
      <LoadedScreen title={title} wide query={query}>
        {({ templates, repliesGoTo }) => {
          const saved = templates.find((template) => template.kind === kind) ?? templates[0];
          return saved && <TemplateForm key={saved.kind} saved={saved} repliesGoTo={repliesGoTo} />;
        }}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
