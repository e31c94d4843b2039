import { formatDay } from '@open-house/contract/core/time';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import type { OwnTeam, Roster } from '@open-house/contract/teams/team';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Contact from 'lucide-react-native/icons/contact-round';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { isVerified } from '@/features/agents/agent-status';
import { InvitationRow } from '@/features/invitations/invitation-row';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Row, Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useScreenRouter } from '@/ui/use-screen-router';
import { InviteToTeamButtons } from './invite-buttons';
import { JoinTeamScreen } from './join-team-screen';
import { LeaveTeamButton } from './leave-team-button';
import { MemberRow } from './member-row';
import { StartTeamForm } from './start-team-form';

function UnusedInvitations({
  teamId,
  invitations,
}: Pick<Roster, 'invitations'> & { teamId: string }): ReactElement {
  const cancel = useWrite(teamsApi.cancelInvitation);
  return (
    <Section title="Unused invitations">
      <RowGroup>
        {invitations.map(({ id, seat, expiresAt }) => (
          <InvitationRow
            key={id}
            title={`For an ${seat}`}
            detail={`Until ${formatDay(expiresAt)}`}
            onCancel={() => cancel({ teamId, invitationId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function RenameButton({ team: { id: teamId, name } }: { team: OwnTeam }): ReactElement {
  const rename = useWrite(teamsApi.rename);
  return (
    <FormButton
      label="Rename the team"
      icon={Pencil}
      title="Rename the team"
      submitLabel="Save"
      schema={teamsApi.rename.input}
      defaults={{ name }}
      onSubmit={(naming) => rename({ teamId, ...naming })}
    >
      {(form) => <TextField form={form} name="name" kind="words" label="Team name" next="submit" />}
    </FormButton>
  );
}

function OwnTeamScreen({ team, onLeft }: { team: OwnTeam; onLeft: () => void }): ReactElement {
  const roster = useRead(teamsApi.roster, { teamId: team.id }, { keepOffline: true });
  const isLead = team.seat === 'lead';
  return (
    <Screen
      title={team.name}
      onRefresh={() => roster.refetch()}
      footer={isLead && <InviteToTeamButtons team={team} />}
    >
      {team.seat !== 'assistant' && (
        <RowGroup>
          <RouteRow
            icon={Contact}
            title="Leads"
            detail={isLead ? 'See and reassign them' : 'Yours, from team listings'}
            route="/team/leads"
          />
          <RouteRow icon={CalendarRange} title="Month in review" route="/month?of=team" />
        </RowGroup>
      )}
      <Loaded query={roster}>
        {({ members, invitations }) => (
          <>
            <Section title="People">
              <RowGroup>
                {members.map((member) => (
                  <MemberRow key={member.id} team={team} member={member} />
                ))}
              </RowGroup>
            </Section>
            {invitations.length > 0 && (
              <UnusedInvitations teamId={team.id} invitations={invitations} />
            )}
            {isLead && (
              <Row>
                <RenameButton team={team} />
              </Row>
            )}
            <LeaveTeamButton team={team} size={members.length} onLeft={onLeft} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function TeamScreen(): ReactElement {
  const user = useUser();
  const { goBack } = useScreenRouter();
  if (user.team) return <OwnTeamScreen team={user.team} onLeft={goBack} />;
  return isVerified(user) ? <StartTeamForm /> : <JoinTeamScreen />;
}
