import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { isVerified } from './agent-status';

/** The way in for someone with no license. */
export function AssistantRow(): ReactElement | null {
  const user = useUser();
  if (user.team || isVerified(user)) return null;
  return (
    <RowGroup>
      <RouteRow
        icon={Users}
        title="I'm an assistant"
        detail="Join your team by its code. You need no license."
        route="/team/join"
      />
    </RowGroup>
  );
}
