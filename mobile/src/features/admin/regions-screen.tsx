import { agentsApi } from '@open-house/contract/agents/endpoints';
import { STATE_NAMES } from '@open-house/contract/core/states';
import { listOf } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Chip } from '@/ui/chip';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { LoadedScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AdminOnly } from './admin-only';

const TITLE = 'Agent regions';

function RegionsForm({ states: saved }: { states: string[] }): ReactElement {
  const save = useWrite(agentsApi.saveRegions);
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: agentsApi.saveRegions.input,
    saved: { states: saved },
    onSubmit: (regions) => save(regions).then(goBack),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'states' });

  const removed = saved
    .filter((state) => !field.value.includes(state))
    .map((state) => STATE_NAMES[state] ?? state);
  const warning = removed.length > 0 && (
    <Notice
      tone="warning"
      text={`Agents will no longer be able to list homes in ${listOf(removed)}, or publish their drafts there. Homes that are on the market stay.`}
    />
  );

  const chips = (isSaved: boolean): ReactElement => (
    <Row wrap gap={2}>
      {Object.entries(STATE_NAMES)
        .filter(([state]) => saved.includes(state) === isSaved)
        .map(([state, name]) => {
          const others = field.value.filter((other) => other !== state);
          const isOn = field.value.includes(state);
          return (
            <Chip
              key={state}
              label={name}
              isOn={isOn}
              onPress={() => field.onChange(isOn ? others : [...others, state])}
            />
          );
        })}
    </Row>
  );

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save regions" footer={warning}>
      <Text color="muted">Agents can apply from these states, and list homes in them.</Text>
      <FieldFrame label="Open now" error={fieldState.error?.message}>
        {chips(true)}
      </FieldFrame>
      <FieldFrame label="Other states">{chips(false)}</FieldFrame>
    </FormScreen>
  );
}

export function RegionsScreen(): ReactElement {
  const regions = useRead(agentsApi.regions, {});
  return (
    <AdminOnly>
      <LoadedScreen title={TITLE} query={regions}>
        {(loaded) => <RegionsForm {...loaded} />}
      </LoadedScreen>
    </AdminOnly>
  );
}
