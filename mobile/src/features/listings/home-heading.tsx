import { formatPlace, type ListingBrief } from '@open-house/contract/listings/listing';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';

interface HomeHeadingProps {
  home: Pick<ListingBrief, 'address' | 'city' | 'state' | 'zip' | 'coverPhotoId'>;
  /** In place of the city line. */
  detail?: string;
  trailing?: ReactNode;
}

/** Says which home a screen or a card is about. */
export function HomeHeading({
  home,
  detail = formatPlace(home),
  trailing,
}: HomeHeadingProps): ReactElement {
  return (
    <Row>
      <Photo
        photoId={home.coverPhotoId}
        style={{ width: space(18), height: space(14), borderRadius: radius.control }}
      />
      <Column gap={0} grow>
        <Text bold>{home.address}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
