import {
  INVITATION_CODE_LENGTH,
  invitationInput,
} from '@open-house/contract/invitations/invitation';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { InvitationCodeField } from '@/features/invitations/invitation-code-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Empty } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

const TITLE = 'Join a listing';

export function JoinListingScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { replace } = useScreenRouter();
  const join = useWrite(listingPeopleApi.joinAsCoAgent);
  const form = useForm({
    schema: invitationInput,
    defaults: { code },
    async onSubmit(input) {
      const { listing } = await join(input);
      toast.success(`You're a co-agent for ${listing.address}.`);
      replace(`/listings/${listing.id}/manage`);
    },
  });

  return (
    <VerifiedOnly title={TITLE}>
      <FormScreen title={TITLE} form={form} submitLabel="Join as a co-agent">
        <Empty
          icon={Users}
          title="Sell a home together"
          hint="You share its calendar, visitors, reports and closing, and its page names you. You stop seeing what your own clients do about this home."
        />
        <InvitationCodeField
          form={form}
          hint={`The listing's agent gives you this code of ${INVITATION_CODE_LENGTH} letters and digits.`}
        />
      </FormScreen>
    </VerifiedOnly>
  );
}
