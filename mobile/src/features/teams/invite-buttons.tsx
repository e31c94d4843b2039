import { teamsApi } from '@open-house/contract/teams/endpoints';
import type { InvitedSeat, OwnTeam } from '@open-house/contract/teams/team';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { InvitationSheet } from '@/features/invitations/invitation-sheet';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

const HINTS: Record<InvitedSeat, string> = {
  agent: 'This code is for one verified agent, to list and host with the team.',
  assistant:
    'This code is for one assistant, who needs no license, to keep drafts, the calendar, requests and closing steps.',
};

export function InviteToTeamButtons({ team }: { team: OwnTeam }): ReactElement {
  const invite = useWrite(teamsApi.invite);
  const { serverUrl } = useDevice();
  const [issued, setIssued] = useState<{ seat: InvitedSeat; code: string }>();

  async function inviteAs(seat: InvitedSeat): Promise<void> {
    const { code } = await invite({ teamId: team.id, seat });
    setIssued({ seat, code });
  }

  return (
    <Row wrap gap={2}>
      <Button grow compact label="Invite an agent" onPress={() => inviteAs('agent')} />
      <Button
        grow
        compact
        kind="secondary"
        label="Invite an assistant"
        onPress={() => inviteAs('assistant')}
      />
      {issued && (
        <InvitationSheet
          title={`Invite an ${issued.seat}`}
          invitation={{ code: issued.code, url: `${serverUrl}/team/join?code=${issued.code}` }}
          message={`Join ${team.name} on Open House as an ${issued.seat}.`}
          hint={HINTS[issued.seat]}
          onClose={() => setIssued(undefined)}
        />
      )}
    </Row>
  );
}
