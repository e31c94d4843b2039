import { invitationInput } from '@open-house/contract/invitations/invitation';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import type { TeamInvitation } from '@open-house/contract/teams/team';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { AgentCard } from '@/features/agents/agent-card';
import { isVerified } from '@/features/agents/agent-status';
import { InvitationCodeField } from '@/features/invitations/invitation-code-field';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { messageOf } from '@/ui/use-action';
import { useScreenRouter } from '@/ui/use-screen-router';
import { SeatTerms } from './seat-terms';

const TITLE = 'Join a team';

function InvitationTerms({ teamName, leadName, seat }: TeamInvitation): ReactElement {
  const user = useUser();
  return (
    <>
      {seat === 'agent' && !isVerified(user) && (
        <Notice
          tone="warning"
          title="This invitation is for an agent"
          text="Keep the code, and join once your license is verified."
          action={
            !user.agentProfile && (
              <Button
                compact
                label="Add your license"
                onPress={() => router.push('/settings/license')}
              />
            )
          }
        />
      )}
      <AgentCard name={teamName} detail={`${leadName} invites you as an ${seat}`}>
        <SeatTerms seat={seat} />
      </AgentCard>
    </>
  );
}

function JoinForm(): ReactElement {
  const { code: linkedCode } = useLocalSearchParams<{ code?: string }>();
  const { dismissTo } = useScreenRouter();
  const join = useWrite(teamsApi.join);
  const form = useForm({
    schema: invitationInput,
    defaults: { code: linkedCode },
    onSubmit: (given) => save(given),
  });
  const typed = { code: useWatch({ control: form.control, name: 'code' }) };
  const {
    data: invitation,
    error,
    refetch,
  } = useRead(
    teamsApi.previewInvitation,
    invitationInput.isValidSync(typed) ? invitationInput.cast(typed) : null,
  );

  async function save(given: { code: string }): Promise<void> {
    // Nobody joins before they have seen what it shares.
    if (!invitation) return void (await refetch({ throwOnError: true }));
    const { name } = await join(given);
    toast.success(`You've joined ${name}.`);
    dismissTo('/agent');
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={invitation ? 'Join the team' : 'Find the team'}
    >
      <InvitationCodeField form={form} hint="The team's lead gives you this code." />
      {error && !invitation && !form.problem && <Notice tone="danger" text={messageOf(error)} />}
      {invitation && <InvitationTerms {...invitation} />}
    </FormScreen>
  );
}

export function JoinTeamScreen(): ReactElement {
  if (useUser().role === 'agent') return <JoinForm />;
  return (
    <MessageScreen
      title={TITLE}
      icon={Users}
      headline="Teams are for agents and assistants"
      hint="Make a separate account for your work, with the role Agent. An assistant needs no license."
    />
  );
}
