import { adminApi, type ListedUser } from '@open-house/contract/admin/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

const CONSEQUENCES =
  'They are locked out, and any homes that they list leave search. Their unsent sign-ins and their panic alerts still count. You can lift it at any time.';

interface SuspendButtonProps {
  person: Pick<ListedUser, 'id' | 'displayName' | 'isSuspended'>;
  onDone?: () => void;
}

export function SuspendButton({ person, onDone }: SuspendButtonProps): ReactElement {
  const { id: userId, displayName, isSuspended } = person;
  const setSuspended = useWrite(adminApi.setSuspended);
  const confirm = useConfirm();

  async function toggle(): Promise<void> {
    const question = { title: `Suspend ${displayName}?`, message: CONSEQUENCES, action: 'Suspend' };
    if (!isSuspended && !(await confirm(question))) return;
    await setSuspended({ userId, isSuspended: !isSuspended });
    toast.success(`${displayName} is ${isSuspended ? 'no longer ' : ''}suspended.`);
    onDone?.();
  }

  const label = isSuspended ? 'Lift suspension' : 'Suspend account';
  return <Button kind="quiet" compact label={label} onPress={toggle} />;
}
