import { AGENT_CODE_LENGTH, agentCode } from '@open-house/contract/agents/agent-profile';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { buyersApi, outsideAgent } from '@open-house/contract/buyers/endpoints';
import { choice, CHOOSE_ONE, REQUIRED } from '@open-house/contract/core/fields';
import { valuesOf } from '@open-house/contract/core/words';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { mixed, object, type InferType } from 'yup';
import { useConnection, useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { SharedAgentNotice } from '@/features/households/shared-agent-notice';
import { FormScreen } from '@/ui/form/form-screen';
import { OptionCardsField } from '@/ui/form/option-cards-field';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { LinkSheet, type AgentToLink } from './link-sheet';

const ANSWERS = {
  code: { icon: Link, title: 'I have an agent code', detail: 'Your agent follows your search' },
  outside: {
    icon: Briefcase,
    title: "My agent isn't on the app",
    detail: 'Hosts contact them, not you',
  },
  none: { icon: UserRound, title: 'No agent', detail: 'You can add one at any time' },
};

// What was typed under another answer is neither judged nor sent.
const cleared = mixed()
  .nullable()
  .transform(() => null);

const agentAnswer = object({
  answer: choice(valuesOf(ANSWERS)).required(CHOOSE_ONE),
  agentCode: agentCode.when('answer', ([answer], schema) =>
    answer === 'code' ? schema.required(REQUIRED) : cleared,
  ),
  outsideAgent: outsideAgent
    .notRequired()
    .when('answer', ([answer], schema) => (answer === 'outside' ? schema : cleared)),
});

interface AgentFormProps {
  /** From the link that an agent shared. */
  offeredCode?: string;
  submitLabel: string;
  onSaved: () => void;
}

export function AgentForm({ offeredCode, submitLabel, onSaved }: AgentFormProps): ReactElement {
  const profile = useUser().buyerProfile;
  const saveProfile = useWrite(buyersApi.saveProfile);
  const { call } = useConnection();
  const [found, setFound] = useState<AgentToLink>();

  async function submit({
    agentCode,
    outsideAgent = null,
  }: InferType<typeof agentAnswer>): Promise<void> {
    if (agentCode)
      return setFound({ agentCode, ...(await call(agentsApi.preview, { agentCode })) });
    await saveProfile({ agentCode: null, outsideAgent });
    onSaved();
  }

  const form = useForm({
    schema: agentAnswer,
    defaults: offeredCode ? { answer: 'code', agentCode: offeredCode } : {},
    onSubmit: submit,
  });
  const answer = useWatch({ control: form.control, name: 'answer' });

  return (
    <FormScreen
      title="Your agent"
      form={form}
      submitLabel={answer === 'code' ? 'Find my agent' : submitLabel}
    >
      <OptionCardsField
        form={form}
        name="answer"
        label="Are you working with an agent?"
        options={ANSWERS}
      />
      {answer === 'code' && (
        <TextField
          form={form}
          name="agentCode"
          kind="code"
          label="Agent code"
          autoFocus={!offeredCode}
          next="submit"
          hint={`The ${AGENT_CODE_LENGTH} characters that your agent gave you.`}
        />
      )}
      {answer === 'outside' && (
        <>
          <TextField
            form={form}
            name="outsideAgent.name"
            kind="words"
            label="Agent's name"
            next="outsideAgent.phone"
            autoFocus
          />
          <TextField
            form={form}
            name="outsideAgent.phone"
            kind="phone"
            label="Agent's phone"
            next="submit"
            autoComplete="off"
          />
        </>
      )}
      {profile?.agentId && answer && answer !== 'code' && (
        <Notice tone="warning" text={`Saving this ends your link with ${profile.agent?.name}.`} />
      )}
      <SharedAgentNotice />
      {found && <LinkSheet agent={found} onLinked={onSaved} onClose={() => setFound(undefined)} />}
    </FormScreen>
  );
}
