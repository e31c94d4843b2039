import { formatDay } from '@open-house/contract/core/time';
import type { NewInvitation } from '@open-house/contract/invitations/invitation';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import type { InvitedSeat, OwnTeam } from '@open-house/contract/teams/team';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

type Issued = NewInvitation & { seat: InvitedSeat };

function IssuedCode({
  teamName,
  code,
  expiresAt,
  seat,
}: Issued & { teamName: string }): ReactElement {
  const share = useShare();
  const { serverUrl } = useDevice();
  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
  const message = `Join ${teamName} on Open House as an ${seat}. Your code is ${spaced}, or open ${serverUrl}/team/join?code=${code}`;
  return (
    <>
      <ShortCode large code={spaced} />
      <Text size="small" color="muted" center>
        Give this code to one {seat}. It works once, until {formatDay(expiresAt)}.
      </Text>
      <Button icon={Share} label="Send the link" onPress={() => share(message)} />
    </>
  );
}

export function InviteSheet({
  team,
  onClose,
}: {
  team: OwnTeam;
  onClose: () => void;
}): ReactElement {
  const invite = useWrite(teamsApi.invite);
  const [issued, setIssued] = useState<Issued>();

  async function inviteAs(seat: InvitedSeat): Promise<void> {
    setIssued({ seat, ...(await invite({ teamId: team.id, seat })) });
  }

  return (
    <Sheet title="Invite to the team" onClose={onClose}>
      {issued ? (
        <IssuedCode teamName={team.name} {...issued} />
      ) : (
        <RowGroup>
          <ListRow
            icon={Briefcase}
            title="An agent"
            detail="Lists, hosts and follows up leads"
            onPress={() => inviteAs('agent')}
          />
          <ListRow
            icon={ClipboardList}
            title="An assistant"
            detail="Keeps drafts, the calendar, requests and closing steps. Needs no license."
            onPress={() => inviteAs('assistant')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
