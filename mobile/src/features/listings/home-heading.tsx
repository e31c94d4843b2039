import { formatPlace, type ListingBrief } from '@open-house/contract/listings/listing';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, useIsCramped } from '@/ui/theme';

interface HomeHeadingProps {
  home: Pick<ListingBrief, 'address' | 'city' | 'state' | 'zip' | 'coverPhotoId'>;
  /** In place of the city line. */
  detail?: string;
  /** Goes under the words, which then keep a small phone's whole width. */
  badge?: ReactElement | false;
  trailing?: ReactNode;
  /** For a narrow card in a long list: a smaller photo, and as a rule two lines of the address. */
  compact?: boolean;
}

/** Says which home a screen or a card is about. */
export function HomeHeading({
  home,
  detail = formatPlace(home),
  badge,
  trailing,
  compact,
}: HomeHeadingProps): ReactElement {
  const isCramped = useIsCramped();
  const [width, height] = isCramped || compact ? [11, 11] : [18, 14];
  return (
    <Row>
      <Photo
        photoId={home.coverPhotoId}
        style={{ width: space(width), height: space(height), borderRadius: radius.control }}
      />
      <Column gap={0} grow>
        <Text
          bold
          size={compact ? 'small' : 'body'}
          numberOfLines={compact && !isCramped ? 2 : undefined}
        >
          {home.address}
        </Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
        {badge && <Column style={{ marginTop: space(1) }}>{badge}</Column>}
      </Column>
      {trailing}
    </Row>
  );
}
