import { changesLicense } from '@open-house/contract/agents/agent-profile';
import { agentsApi, OUTSIDE_REGIONS } from '@open-house/contract/agents/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import { STATE_NAMES } from '@open-house/contract/core/states';
import { listOf } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { string } from 'yup';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import type { Route } from '@/shell/route';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AssistantRow } from './assistant-row';
import { useAgentRegions } from './use-agent-regions';

const ELSEWHERE = 'elsewhere';

const license = agentsApi.saveProfile.input.shape({
  state: string()
    .required('Choose the state of your license.')
    .notOneOf([ELSEWHERE], OUTSIDE_REGIONS.message),
});

/** Once it is saved, it goes on to `next`, or else back. */
export function LicenseForm({ next }: { next?: Route }): ReactElement {
  const { agentProfile: profile, phone: ownPhone } = useUser();
  const regions = useAgentRegions();
  const save = useWrite(agentsApi.saveProfile);
  const { goBack, replace } = useScreenRouter();
  const form = useForm({
    schema: license,
    defaults: { ...profile, phone: formatPhone(profile?.phone ?? ownPhone ?? '') },
    onSubmit: (details) => save(details).then(() => (next ? replace(next) : goBack())),
  });
  const isVerified = profile?.status === 'verified';
  const locksTools = useWatch({
    control: form.control,
    compute: (typed) => isVerified && changesLicense(profile, typed),
  });
  const isElsewhere = useWatch({ control: form.control, name: 'state' }) === ELSEWHERE;
  // Their own state stays on offer even if it has since left the list.
  const states = [...new Set(profile ? [...regions, profile.state] : regions)];

  return (
    <FormScreen
      title="Your license"
      form={form}
      submitLabel={isVerified && !locksTools ? 'Save' : 'Submit for verification'}
      footer={
        locksTools && (
          <Notice
            tone="warning"
            text="A new license number, member ID or state locks your agent tools until it is verified."
          />
        )
      }
    >
      {!profile && <AssistantRow />}
      {!isVerified && (
        <Text color="muted">
          Agent tools are for licensed members of the regional listing service. They unlock once we
          have checked these details.
        </Text>
      )}
      <ChoiceField
        form={form}
        name="state"
        label="State"
        options={[...states.map((state) => [state, state] as const), [ELSEWHERE, 'Another state']]}
      />
      {isElsewhere && (
        <Notice
          interrupts
          tone="warning"
          title="We don't serve your state yet"
          text={`We can verify only agents licensed in ${listOf(regions.map((state) => STATE_NAMES[state] ?? state))}. Keep this account for later, or delete it in Settings.`}
        />
      )}
      <TextField form={form} name="licenseNo" kind="code" label="License number" next="memberId" />
      <TextField
        form={form}
        name="memberId"
        kind="code"
        label="Listing-service member ID"
        next="brokerage"
      />
      <TextField form={form} name="brokerage" kind="words" label="Brokerage" next="phone" />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label="Work phone"
        next="submit"
        hint="Clients and other agents see this number."
      />
    </FormScreen>
  );
}
