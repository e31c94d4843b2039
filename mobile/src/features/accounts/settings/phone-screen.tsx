import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { CodeFields } from '../codes/code-fields';
import { CodeFlow, type SentCode } from '../codes/code-flow';

const TITLE = 'Phone number';

function ProvedNumber(): ReactElement | null {
  const { phone, email } = useUser();
  const removePhone = useWrite(accountsApi.removePhone);
  const confirm = useConfirm();
  if (!phone) return null;

  async function remove(): Promise<void> {
    const message =
      "You won't be able to sign in with it, and safety alerts for it will no longer reach this app.";
    if (await confirm({ title: 'Remove this number?', message, action: 'Remove number' }))
      await removePhone({});
  }

  return (
    <RowGroup>
      <ListRow
        icon={BadgeCheck}
        title={formatPhone(phone)}
        detail="Confirmed as yours"
        trailing={email && <Button kind="quiet" compact label="Remove" onPress={remove} />}
      />
    </RowGroup>
  );
}

function ProofStep({ sent }: { sent: SentCode }): ReactElement {
  const prove = useWrite(accountsApi.provePhone);
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: accountsApi.provePhone.input,
    defaults: { phone: sent.to },
    async onSubmit(proof) {
      await prove(proof);
      toast.success('Number confirmed.');
      goBack();
    },
  });
  return (
    <Screen title={TITLE} footer={<Submit form={form} label="Confirm number" />}>
      <CodeFields form={form} sent={sent} />
    </Screen>
  );
}

export function PhoneScreen(): ReactElement {
  const sendProof = useWrite(accountsApi.sendPhoneProof);
  return (
    <CodeFlow
      title={TITLE}
      channel="sms"
      header={<ProvedNumber />}
      explanation="A confirmed number lets you sign in by text, and get a push from an agent who lists it as an emergency contact."
      sendLabel="Text me a code"
      send={(phone) => sendProof({ phone })}
    >
      {(sent) => <ProofStep sent={sent} />}
    </CodeFlow>
  );
}
