import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ListingInput } from '@open-house/contract/listings/listing-input';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { useDraftOwner } from '@/features/teamwork/use-draft-owner';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ListingForm, NOT_PINNED } from './lazy-listing-form';

const TITLE = 'New listing';

export function NewListingScreen(): ReactElement {
  const { replace } = useScreenRouter();
  const create = useWrite(listingsApi.create);
  const user = useUser();
  const state = user.agentProfile?.state;
  const { agentId, field } = useDraftOwner();
  const mayPublish = user.team?.seat !== 'assistant';

  async function save(input: ListingInput): Promise<void> {
    const { id, status } = await create({ ...input, agentId });
    toast.success(status === 'draft' ? 'Draft saved.' : 'Your listing is live.');
    replace(`/listings/${id}/manage`);
  }

  return (
    <VerifiedOnly title={TITLE} orAssistant>
      <ListingForm
        offersDraft={mayPublish}
        firstField={field}
        title={TITLE}
        submitLabel={mayPublish ? 'Publish listing' : 'Save draft'}
        defaults={{
          ...NOT_PINNED,
          state,
          type: 'single',
          status: mayPublish ? 'active' : 'draft',
          photos: [],
        }}
        onSave={save}
      />
    </VerifiedOnly>
  );
}
