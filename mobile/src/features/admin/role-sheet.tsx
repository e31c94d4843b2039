import { ROLES } from '@open-house/contract/accounts/user';
import { adminApi, type ListedUser } from '@open-house/contract/admin/endpoints';
import { formatDate } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const LEAVING_AGENCY =
  "This withdraws their listings, cancels their coming events and unlinks their clients. Changing the role back doesn't undo that.";
const JOINING_AGENCY =
  "They lose the buyer's and seller's tabs and any link to their own agent, and must be verified.";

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
      footer={<Submit form={form} label="Change role" />}
    >
      <Text color="muted">{dotted(person.email, `Joined ${formatDate(person.createdAt)}`)}</Text>
      <ChoiceField form={form} name="role" label="Role" options={ROLES} />
      {wasAgent !== willBeAgent && (
        <Notice tone="warning" text={wasAgent ? LEAVING_AGENCY : JOINING_AGENCY} />
      )}
    </Sheet>
  );
}
