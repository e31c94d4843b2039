import { listOf } from '@open-house/contract/core/words';
import { householdsApi } from '@open-house/contract/households/endpoints';
import type { CandidateAgent, HouseholdPreview } from '@open-house/contract/households/household';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { WhatAgentSees } from '@/features/buyers/what-agent-sees';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form/form-screen';
import { OptionCardsField, type OptionCard } from '@/ui/form/option-cards-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { WhatIsShared } from './what-is-shared';

export const JOIN_TITLE = 'Join a household';

export type FoundHousehold = HouseholdPreview & { code: string };

const optionFor = ({ name, brokerage }: CandidateAgent, whose: string): OptionCard => ({
  icon: Briefcase,
  title: name,
  detail: `${whose} · ${brokerage ?? 'Not on the app'}`,
});

export function JoinForm({
  code,
  memberNames,
  theirAgent,
  yourAgent,
}: FoundHousehold): ReactElement {
  const join = useWrite(householdsApi.join);
  const { dismissTo } = useScreenRouter();
  const form = useForm({
    schema: householdsApi.join.input,
    defaults: { code },
    onSubmit: (choice) => join(choice).then(() => dismissTo('/household')),
  });
  const onlyAgent = theirAgent ?? yourAgent;
  return (
    <FormScreen title={JOIN_TITLE} form={form} submitLabel="Join the household">
      <Text size="title" heading={2}>
        Shop with {listOf(memberNames)}
      </Text>
      {theirAgent && yourAgent ? (
        <OptionCardsField
          form={form}
          name="keepAgent"
          label="Which agent will you share? The link with the other ends."
          options={{
            theirs: optionFor(theirAgent, 'Their agent'),
            yours: optionFor(yourAgent, 'Your agent'),
          }}
        />
      ) : (
        onlyAgent && (
          <Notice icon={Briefcase} text={`${onlyAgent.name} will be the agent for all of you.`} />
        )
      )}
      <WhatIsShared />
      {[theirAgent, yourAgent].some((agent) => agent?.isOnApp) && (
        <Card>
          <WhatAgentSees heading="What an agent on the app sees" />
        </Card>
      )}
    </FormScreen>
  );
}
