import { INVITATION_CODE_LENGTH } from '@open-house/contract/invitations/invitation';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { InvitationCodeField } from '@/features/invitations/invitation-code-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { MessageScreen } from '@/ui/message-screen';
import { Empty } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

const TITLE = 'Link your home';

export function SellerInviteScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { dismissTo } = useScreenRouter();
  const accept = useWrite(listingsApi.acceptInvite);
  const form = useForm({
    schema: listingsApi.acceptInvite.input,
    defaults: { code },
    async onSubmit(input) {
      const { listing } = await accept(input);
      toast.success(`You're linked to ${listing.address}.`);
      dismissTo('/seller');
    },
  });

  if (useUser().role === 'agent') {
    return (
      <MessageScreen
        title={TITLE}
        icon={House}
        headline="This invitation is for the seller"
        hint="You're signed in as an agent. The seller opens it with an account of their own."
      />
    );
  }
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Link my home">
      <Empty
        icon={House}
        title="Follow your sale"
        hint="See who visits and what they think, as it happens."
      />
      <InvitationCodeField
        form={form}
        hint={`Your agent gives you this code of ${INVITATION_CODE_LENGTH} letters and digits.`}
      />
    </FormScreen>
  );
}
