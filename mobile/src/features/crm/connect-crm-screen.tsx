import { connectionInput, CRM_KINDS, type CrmKind } from '@open-house/contract/crm/connection';
import { crmApi } from '@open-house/contract/crm/endpoints';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form/form-screen';
import { OptionCardsField, type OptionCard } from '@/ui/form/option-cards-field';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

const CARDS: Record<CrmKind, OptionCard> = {
  follow_up_boss: { icon: KeyRound, title: CRM_KINDS.follow_up_boss, detail: 'By your API key' },
  email: { icon: Mail, title: 'Another CRM', detail: 'By the address at which it takes leads' },
  webhook: {
    icon: Webhook,
    title: CRM_KINDS.webhook,
    detail: 'For Zapier, Make or your own server',
  },
};

const FIELDS = {
  follow_up_boss: {
    name: 'apiKey',
    label: 'API key',
    hint: 'Make one in Follow Up Boss, under Admin → API. We store it encrypted.',
  },
  email: {
    name: 'address',
    label: 'Lead email address',
    inputMode: 'email',
    hint: 'Your CRM may call it a lead dropbox or a parsing address.',
  },
  webhook: {
    name: 'url',
    label: 'Webhook address',
    inputMode: 'url',
    hint: 'Each lead is posted there as signed JSON.',
  },
} as const;

function SigningSecret({ title, secret }: { title: string; secret: string }): ReactElement {
  const { goBack } = useScreenRouter();
  const { sharing } = useDevice();

  async function copy(): Promise<void> {
    if ((await sharing.copy(secret)) === 'unavailable') toast.error("This device can't copy that.");
    else toast.success('Copied.');
  }

  return (
    <Screen title={title} footer={<Button label="Done" onPress={goBack} />}>
      <Empty
        icon={Webhook}
        title="Your signing secret"
        hint="Your own server can check with it that a lead came from us. Zapier and Make don't need it. It is shown only now."
      />
      <Card>
        <Text selectable center>
          {secret}
        </Text>
        <Button kind="secondary" compact icon={Copy} label="Copy secret" onPress={copy} />
      </Card>
    </Screen>
  );
}

interface ConnectFormProps {
  title: string;
  kinds: CrmKind[];
  first?: CrmKind;
  onConnected: (signingSecret: string | null) => void;
}

function ConnectForm({
  title,
  kinds,
  first = kinds[0],
  onConnected,
}: ConnectFormProps): ReactElement {
  const connect = useWrite(crmApi.connect);
  const form = useForm({
    schema: connectionInput,
    defaults: { kind: first },
    onSubmit: async (details) => onConnected((await connect(details)).signingSecret),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormScreen title={title} form={form} submitLabel="Connect">
      <OptionCardsField
        form={form}
        name="kind"
        label="Where should leads go?"
        options={Object.fromEntries(kinds.map((each) => [each, CARDS[each]]))}
      />
      <TextField
        key={kind}
        form={form}
        {...FIELDS[kind]}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        next="submit"
      />
    </FormScreen>
  );
}

export function ConnectCrmScreen({ title }: { title: string }): ReactElement {
  const { goBack } = useScreenRouter();
  const query = useRead(crmApi.get, {});
  const [secret, setSecret] = useState<string>();
  if (secret) return <SigningSecret title={title} secret={secret} />;
  return (
    <VerifiedOnly title={title}>
      <LoadedScreen title={title} query={query}>
        {({ kinds, connection }) => (
          <ConnectForm
            title={title}
            kinds={kinds}
            first={connection?.kind}
            onConnected={(given) => (given ? setSecret(given) : goBack())}
          />
        )}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
