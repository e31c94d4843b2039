import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { formatPlace, type ListingBrief } from '@open-house/contract/listings/listing';
import { WITHHELD_ADDRESS } from '@open-house/contract/listings/withheld';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Icon } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';

interface HomeCoverProps {
  home: ListingBrief;
  /** Who hosts the visit, or whom it is for. */
  person?: string | false | null;
}

/** Heads a screen about a visit, and leads to the home's listing. */
export function HomeCover({ home, person }: HomeCoverProps): ReactElement {
  // It has no photo to show, and no listing to open.
  if (home.address === WITHHELD_ADDRESS) return <HomeHeading home={home} />;
  return (
    <Tappable
      role="link"
      onPress={() => router.push(`/listings/${home.id}`)}
      style={{ gap: space(3) }}
    >
      <Photo
        photoId={home.coverPhotoId}
        size="large"
        style={{ width: '100%', aspectRatio: 2, borderRadius: radius.card }}
      />
      <Row>
        <Column gap={1} grow>
          <Text size="title">{home.address}</Text>
          <Text color="muted">{dotted(formatMoney(home.price), formatPlace(home))}</Text>
          {person && <IconLine icon={UserRound} text={person} />}
        </Column>
        <Icon of={ChevronRight} color="muted" />
      </Row>
    </Tappable>
  );
}
