import type { ListingInput } from '@open-house/contract/listings/listing-input';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { useDraftOwner } from '@/features/teamwork/use-draft-owner';
import { ListRow, RowGroup } from '@/ui/list-row';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ListingForm, NOT_PINNED } from './lazy-listing-form';
import { useCreateListing } from './use-create-listing';

function useBlankHome(): Partial<ListingInput> {
  return { ...NOT_PINNED, state: useUser().agentProfile?.state, type: 'single', photos: [] };
}

function NotMineRow(): ReactElement {
  const { replace } = useScreenRouter();
  return (
    <RowGroup>
      <ListRow
        icon={DoorOpen}
        title="Not your listing?"
        detail="Host for another agent"
        onPress={() => replace('/listings/hosted')}
      />
    </RowGroup>
  );
}

export function NewListingScreen({ title }: { title: string }): ReactElement {
  const { agentId, field } = useDraftOwner();
  const mayPublish = useUser().team?.seat !== 'assistant';
  return (
    <VerifiedOnly title={title} orAssistant>
      <ListingForm
        offersDraft={mayPublish}
        firstField={mayPublish ? <NotMineRow /> : field}
        title={title}
        submitLabel={mayPublish ? 'Publish listing' : 'Save draft'}
        defaults={{ ...useBlankHome(), status: mayPublish ? 'active' : 'draft' }}
        onSave={useCreateListing(agentId)}
      />
    </VerifiedOnly>
  );
}

export function HostedHomeScreen({ title }: { title: string }): ReactElement {
  const listedBy = { name: '', brokerage: '', phone: '' };
  return (
    <VerifiedOnly title={title}>
      <ListingForm
        title={title}
        submitLabel="Add this home"
        defaults={{ ...useBlankHome(), status: 'active', listedBy }}
        onSave={useCreateListing()}
      />
    </VerifiedOnly>
  );
}
