import { SECOND_LOOK } from '@open-house/contract/concerns/concern';
import { TAG_LABELS } from '@open-house/contract/feedback/tags';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { LinkButton, Notice } from '../../../pages/parts';
import { answersTo } from '../../concerns/read-answers';
import type { GuestSection } from './section';

export const answers: GuestSection = {
  name: 'answers',
  async show(context) {
    const { visit, listing } = context;
    if (!visit?.feedback?.tags.length) return null;
    const given = await answersTo(context, listing.id, [visit.id]);
    if (given.length === 0) return null;
    return (
      <>
        {given.map(({ tag, text }) => (
          <Notice tone="positive" title={`${TAG_LABELS[tag]}: an answer for you`}>
            {text}
          </Notice>
        ))}
        {isOnMarket(listing.status) && (
          <LinkButton href={`/listings/${listing.id}/request-showing`} label={SECOND_LOOK} />
        )}
      </>
    );
  },
};
