import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import type { Action } from '@/ui/use-action';

interface InvitationRowProps {
  title: string;
  detail?: string;
  onCancel: Action;
}

/** An invitation that nobody has used yet. */
export function InvitationRow({ onCancel, ...words }: InvitationRowProps): ReactElement {
  return (
    <ListRow
      {...words}
      icon={Ticket}
      trailing={<Button kind="quiet" compact label="Cancel" onPress={onCancel} />}
    />
  );
}
