import { countOf } from '@open-house/contract/core/words';
import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export function GrantSheet({ onClose }: { onClose: () => void }): ReactElement {
  const grant = useWrite(listingFeedApi.grant);
  const form = useForm({
    schema: listingFeedApi.grant.input,
    async onSubmit(input) {
      const { homes } = await grant(input);
      toast.success(`${countOf(homes, 'home')} granted.`);
      onClose();
    },
  });
  return (
    <Sheet title="Grant listings" onClose={onClose} footer={<Submit form={form} label="Grant" />}>
      <Text color="muted">
        For an agent who can't get the code. They take over every home under their member ID, also
        from an account that claimed it before.
      </Text>
      <TextField
        form={form}
        name="email"
        kind="email"
        label="Agent's email here"
        next="memberId"
        autoFocus
      />
      <TextField form={form} name="memberId" kind="code" label="Member ID" next="submit" />
    </Sheet>
  );
}
