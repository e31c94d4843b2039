import { householdsApi } from '@open-house/contract/households/endpoints';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { InvitationCodeField } from '@/features/invitations/invitation-code-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { MessageScreen } from '@/ui/message-screen';
import { JoinForm, JOIN_TITLE, type FoundHousehold } from './join-form';

function CodeForm({ onFound }: { onFound: (household: FoundHousehold) => void }): ReactElement {
  const preview = useWrite(householdsApi.preview);
  const form = useForm({
    schema: householdsApi.preview.input,
    defaults: { code: useLocalSearchParams<{ code?: string }>().code },
    onSubmit: async ({ code }) => onFound({ code, ...(await preview({ code })) }),
  });
  return (
    <FormScreen title={JOIN_TITLE} form={form} submitLabel="Continue">
      <InvitationCodeField
        form={form}
        hint="From the person you're buying with. You'll see what is shared before you join."
      />
    </FormScreen>
  );
}

export function JoinHouseholdScreen(): ReactElement {
  const [found, setFound] = useState<FoundHousehold>();
  if (useUser().role === 'agent') {
    return (
      <MessageScreen
        title={JOIN_TITLE}
        icon={Users}
        headline="This invitation is for a buyer"
        hint="You're signed in as an agent."
      />
    );
  }
  return found ? <JoinForm {...found} /> : <CodeForm onFound={setFound} />;
}
