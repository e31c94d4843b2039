import { formatMoment } from '@open-house/contract/core/time';
import type { BrowserVisit } from '@open-house/contract/door/endpoints';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function VisitToClaim({
  listing,
  checkedInAt,
}: Pick<BrowserVisit, 'listing' | 'checkedInAt'>): ReactElement {
  return (
    <>
      <HomeHeading home={listing} detail={formatMoment(checkedInAt, listing.timeZone)} />
      <Text>
        If it was you who signed in at this door, add the visit and its feedback to your history.
      </Text>
      <Notice
        icon={EyeOff}
        text="The host and the seller aren't told whose it is. An anonymous visit stays anonymous."
      />
    </>
  );
}
