import { formatMoney } from '@open-house/contract/core/money';
import { formatHours } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { STOP_STATUSES, type StopStatus } from '@open-house/contract/tours/tour';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors, type Tone } from '@/ui/theme';
import { StopMenu, type StopProps } from './stop-menu';
import { StopThoughts } from './stop-thoughts';

const TONES: Partial<Record<StopStatus, Tone>> = {
  confirmed: 'positive',
  agreed: 'positive',
  requested: 'warning',
  suggested: 'warning',
  moving: 'warning',
  by_hand: 'warning',
};

interface StopCardProps extends StopProps {
  /** They are at it, or heading for it. */
  isNext: boolean;
  takesThoughts: boolean;
}

export function StopCard({ isNext, takesThoughts, ...menu }: StopCardProps): ReactElement {
  const { tour, stop, mayChange } = menu;
  const { home, listing, time, status, remark, requestId } = stop;
  const borderColor = useColors().action;
  const isHidden = home.id !== null && !listing;
  const remarks = [
    isHidden && 'Its listing is no longer shown.',
    remark,
    mayChange && status === 'by_hand' && 'Call its agent, then set the time that you agree.',
    mayChange && time && home.lat === null && "It isn't on the map, so its drives are a guess.",
  ].filter(Boolean);
  return (
    <Card
      role="article"
      aria-label={home.address}
      style={isNext && { borderColor, borderWidth: 2 }}
    >
      <Row gap={1} style={{ marginVertical: -space(2), marginRight: -space(2) }}>
        <Row wrap grow gap={2} style={{ rowGap: space(1), paddingVertical: space(2) }}>
          {time && <Text bold>{formatHours(time, home.timeZone)}</Text>}
          {status !== 'open_house' && <Badge tone={TONES[status]} label={STOP_STATUSES[status]} />}
        </Row>
        <StopMenu {...menu} />
      </Row>
      <HomeHeading
        home={{ ...home, coverPhotoId: listing?.coverPhotoId ?? null }}
        detail={dotted(listing && formatMoney(listing.price), `${home.city}, ${home.state}`)}
      />
      {remarks.length > 0 && (
        <Text size="small" color="muted">
          {remarks.join(' ')}
        </Text>
      )}
      {requestId !== null &&
        (status === 'suggested' || (isNext && mayChange && status === 'confirmed')) && (
          <Button
            kind="secondary"
            compact
            label={status === 'suggested' ? 'Answer the suggestion' : 'Instructions and entry'}
            onPress={() => router.push(`/showing-requests/${requestId}`)}
          />
        )}
      {takesThoughts && time && !isHidden && <StopThoughts tourId={tour.id} stop={stop} />}
    </Card>
  );
}
