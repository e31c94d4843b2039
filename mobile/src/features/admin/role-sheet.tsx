import { ROLES } from '@open-house/contract/accounts/user';
import { adminApi, type ListedUser } from '@open-house/contract/admin/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import { formatDate } from '@open-house/contract/core/time';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SuspendButton } from './suspend-button';

const LEAVING_AGENCY =
  "This unlinks their clients. A listing that no team or co-agent takes over is withdrawn, with its coming events. Changing the role back doesn't undo that.";
const JOINING_AGENCY =
  'They are unlinked from their own agent, their household and any home that they are selling, with its reports, and must be verified.';

export function RoleSheet({
  person,
  onClose,
}: {
  person: ListedUser;
  onClose: () => void;
}): ReactElement {
  const setRole = useWrite(adminApi.setRole);
  const form = useForm({
    schema: adminApi.setRole.input,
    defaults: { role: person.role },
    onSubmit: ({ role }) => setRole({ userId: person.id, role }).then(onClose),
  });
  const wasAgent = person.role === 'agent';
  const willBeAgent = useWatch({ control: form.control, name: 'role' }) === 'agent';
  return (
    <Sheet
      title={person.displayName}
      onClose={onClose}
      footer={
        <>
          <Submit form={form} label="Change role" />
          {!person.isAdmin && <SuspendButton person={person} onDone={onClose} />}
        </>
      }
    >
      <Column gap={1}>
        {person.email && <IconLine icon={Mail} text={person.email} />}
        {person.phone && <IconLine icon={Smartphone} text={formatPhone(person.phone)} />}
        <IconLine icon={Clock} text={`Joined ${formatDate(person.createdAt)}`} />
      </Column>
      <ChoiceField form={form} name="role" label="Role" options={ROLES} />
      {wasAgent !== willBeAgent && (
        <Notice tone="warning" text={wasAgent ? LEAVING_AGENCY : JOINING_AGENCY} />
      )}
    </Sheet>
  );
}
