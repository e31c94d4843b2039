import { HAND_OVER_FIRST, teamsApi } from '@open-house/contract/teams/endpoints';
import type { OwnTeam, Seat } from '@open-house/contract/teams/team';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

const OUTCOMES: Record<Seat, string> = {
  lead: 'You are its only member, so it ends. Its listings and leads stay yours.',
  agent:
    "The team's listings, coming events and leads that you hold pass to its lead. Your own listings, clients and contacts stay with you.",
  assistant: "You will no longer see the team's listings.",
};

interface LeaveTeamProps {
  team: OwnTeam;
  size: number;
  onLeft: () => void;
}

export function LeaveTeamButton({
  team: { name, seat },
  size,
  onLeft,
}: LeaveTeamProps): ReactElement {
  const confirm = useConfirm();
  const leave = useWrite(teamsApi.leave);

  async function leaveTeam(): Promise<void> {
    if (!(await confirm({ title: `Leave ${name}?`, message: OUTCOMES[seat], action: 'Leave' })))
      return;
    await leave({});
    toast.success(`You've left ${name}.`);
    onLeft();
  }

  if (seat === 'lead' && size > 1)
    return (
      <Text size="small" color="muted" center>
        {HAND_OVER_FIRST.message}
      </Text>
    );
  return (
    <Button kind="secondary" compact icon={DoorOpen} label="Leave the team" onPress={leaveTeam} />
  );
}
