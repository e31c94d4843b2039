import { formatMoney } from '@open-house/contract/core/money';
import { formatFacts, formatPlace, type ListingCard } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, useIsCramped } from '@/ui/theme';

const PHOTO = { width: '32%', maxWidth: space(32), height: space(22) } as const;
const SMALL_PHOTO = { width: space(11), height: space(11) };

interface ListingSummaryProps {
  home: Omit<ListingCard, 'nextOpenHouse' | 'feedCredit'>;
}

/** A home as its own agent knows it: by its address. */
export function ListingSummary({ home }: ListingSummaryProps): ReactElement {
  return (
    <Row align="flex-start">
      <Photo
        photoId={home.coverPhotoId}
        style={{ ...(useIsCramped() ? SMALL_PHOTO : PHOTO), borderRadius: radius.control }}
      />
      <Column gap={0} grow>
        <Text bold>{home.address}</Text>
        <Text size="small" color="muted">
          {formatPlace(home)}
        </Text>
        <Text bold>{formatMoney(home.price)}</Text>
        <Text size="small" color="muted">
          {formatFacts(home)}
        </Text>
      </Column>
    </Row>
  );
}
