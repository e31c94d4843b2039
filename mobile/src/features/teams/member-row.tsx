import { dotted } from '@open-house/contract/core/words';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { isWorkingAgent, SEATS, type Member, type OwnTeam } from '@open-house/contract/teams/team';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

/** For the team's lead, it opens what they can do about that person. */
export function MemberRow({ team, member }: { team: OwnTeam; member: Member }): ReactElement {
  const { name, seat, isVerified, photoId } = member;
  const who = { teamId: team.id, userId: member.id };
  const isYou = useUser().id === member.id;
  const [isOpen, setOpen] = useState(false);
  const confirm = useConfirm();
  const promote = useWrite(teamsApi.promote);
  const remove = useWrite(teamsApi.remove);

  async function makeAgent(): Promise<void> {
    await promote({ ...who, seat: 'agent' });
    setOpen(false);
  }

  async function handOver(): Promise<void> {
    setOpen(false);
    const message =
      'They will invite and remove people, and see every lead. You stay on as an agent.';
    if (await confirm({ title: `Make ${name} the lead?`, message, action: 'Hand over' }))
      await promote({ ...who, seat: 'lead' });
  }

  async function removeMember(): Promise<void> {
    setOpen(false);
    const message =
      seat === 'assistant'
        ? "They will no longer see the team's listings."
        : "The team's listings, coming events and leads that they hold pass to you. Their own clients and contacts go with them.";
    if (await confirm({ title: `Remove ${name}?`, message, action: 'Remove' })) await remove(who);
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} photoId={photoId} />}
        title={name}
        detail={dotted(
          SEATS[seat],
          isYou && 'You',
          seat !== 'assistant' && !isVerified && 'Being verified',
        )}
        onPress={team.seat === 'lead' && !isYou ? () => setOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <RowGroup>
            {isWorkingAgent(member) && (
              <ListRow icon={Crown} title="Make the team's lead" onPress={handOver} />
            )}
            {seat === 'assistant' && isVerified && (
              <ListRow icon={Briefcase} title="Make an agent" onPress={makeAgent} />
            )}
            <ListRow icon={UserMinus} title="Remove from the team" onPress={removeMember} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
