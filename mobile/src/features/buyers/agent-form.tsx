import { AGENT_CODE_LENGTH, agentCode } from '@open-house/contract/agents/agent-profile';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { buyersApi, outsideAgent } from '@open-house/contract/buyers/endpoints';
import { choice, CHOOSE_ONE, REQUIRED } from '@open-house/contract/core/fields';
import { valuesOf } from '@open-house/contract/core/words';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { mixed, object, type InferType } from 'yup';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { AgentCard } from '@/features/agents/agent-card';
import { FormScreen } from '@/ui/form/form-screen';
import { OptionCardsField } from '@/ui/form/option-cards-field';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { messageOf } from '@/ui/use-action';
import { WhatAgentSees } from './what-agent-sees';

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
  const form = useForm({
    schema: agentAnswer,
    defaults: offeredCode ? { answer: 'code', agentCode: offeredCode } : {},
    onSubmit: (given) => save(given),
  });
  const [answer, typedCode] = useWatch({ control: form.control, name: ['answer', 'agentCode'] });
  const code = answer === 'code' && agentCode.isValidSync(typedCode) && agentCode.cast(typedCode);
  const preview = useRead(agentsApi.preview, code ? { agentCode: code } : null);
  const agent = preview.data;
  const { errors } = useFormState({ control: form.control });

  async function save(given: InferType<typeof agentAnswer>): Promise<void> {
    // Nobody is linked before the buyer has seen who they are and what they will see.
    if (given.agentCode && !agent) return void (await preview.refetch({ throwOnError: true }));
    await saveProfile({
      agentCode: given.agentCode ?? null,
      outsideAgent: given.outsideAgent ?? null,
    });
    onSaved();
  }

  const codeLabel = agent ? `Link ${agent.name}` : 'Find my agent';
  return (
    <FormScreen
      title="Your agent"
      form={form}
      submitLabel={answer === 'code' ? codeLabel : submitLabel}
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
          hint={agent ? undefined : `The ${AGENT_CODE_LENGTH} characters that your agent gave you.`}
        />
      )}
      {preview.error && !errors.agentCode && (
        <Notice tone="danger" text={messageOf(preview.error)} />
      )}
      {agent && (
        <AgentCard name={agent.name} detail={agent.brokerage} photoId={agent.photoId}>
          <WhatAgentSees heading="What they will see, until either of you ends the link" />
        </AgentCard>
      )}
      {answer === 'outside' && (
        <>
          <TextField form={form} name="outsideAgent.name" kind="words" label="Agent's name" />
          <TextField
            form={form}
            name="outsideAgent.phone"
            kind="phone"
            label="Agent's phone"
            autoComplete="off"
          />
        </>
      )}
      {profile?.agentId && profile.agentId !== agent?.id && (
        <Notice tone="warning" text={`Saving this ends your link with ${profile.agent?.name}.`} />
      )}
    </FormScreen>
  );
}
