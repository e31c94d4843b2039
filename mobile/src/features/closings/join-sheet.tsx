import { closingsApi } from '@open-house/contract/closings/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { InvitationCodeField } from '@/features/invitations/invitation-code-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useScreenRouter } from '@/ui/use-screen-router';

export function JoinSheet({ code, onClose }: { code?: string; onClose: () => void }): ReactElement {
  const { displayName } = useUser();
  const join = useWrite(closingsApi.join);
  const { push } = useScreenRouter();
  const form = useForm({
    schema: closingsApi.join.input,
    defaults: { code },
    async onSubmit(input) {
      const { id } = await join(input);
      onClose();
      push(`/closings/${id}`);
    },
  });
  return (
    <Sheet
      title="Join your closing"
      onClose={onClose}
      footer={<Submit form={form} label="Join by name" />}
    >
      <InvitationCodeField
        form={form}
        hint="From your agent or the listing agent, once your offer is accepted."
      />
      <Notice
        icon={ShieldCheck}
        text={`Everyone in the closing will see you as ${displayName}. Joining doesn't tell them which anonymous visits were yours.`}
      />
    </Sheet>
  );
}
