import { isRefusal } from '@open-house/contract/core/errors';
import { ALREADY_LISTED, listingsApi } from '@open-house/contract/listings/endpoints';
import type { Listing } from '@open-house/contract/listings/listing';
import type { ListingInput } from '@open-house/contract/listings/listing-input';
import { useRef, useState } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

const ADD_AGAIN = {
  title: 'Add this home again?',
  message: `${ALREADY_LISTED.message} Its visitors and feedback stay with that one.`,
  action: 'Add it again',
};

function tellOutcome({ isPublic, listedBy }: Listing, wanted: ListingInput): void {
  if (!isPublic) toast.success('Draft saved.');
  else if (wanted.status === 'draft')
    toast.warning('It had already been published, so it is live.');
  else toast.success(listedBy ? 'Home added.' : 'Your listing is live.');
}

/** Makes one listing of a form, whatever is changed or tapped after a reply was lost. */
export function useCreateListing(agentId?: string): (input: ListingInput) => Promise<void> {
  const { replace } = useScreenRouter();
  const create = useWrite(listingsApi.create);
  const update = useWrite(listingsApi.update);
  const confirm = useConfirm();
  const device = useDevice();
  const [id] = useState(() => device.newId());
  const attempts = useRef(0);

  return async (input) => {
    attempts.current += 1;
    const home = { ...input, id, agentId };
    let saved = await create({ ...home, unlessListed: true }).catch(async (error: unknown) => {
      if (isRefusal(error, ALREADY_LISTED) && (await confirm(ADD_AGAIN))) return create(home);
      throw error;
    });
    // It may be what an earlier attempt saved.
    if (attempts.current > 1)
      saved = await update({
        ...input,
        listingId: id,
        status: (saved.isPublic ? saved : input).status,
      });
    tellOutcome(saved, input);
    replace(`/listings/${id}/manage`);
  };
}
