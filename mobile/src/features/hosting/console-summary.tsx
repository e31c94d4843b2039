import { formatSpan } from '@open-house/contract/core/time';
import { isOpen, type Event } from '@open-house/contract/events/event';
import type { Summary } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Column, Row } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';
import { ConsoleFigures } from './console-figures';
import { QrCard } from './qr-card';

interface ConsoleSummaryProps {
  event: Event;
  figures: Summary | undefined;
}

export function ConsoleSummary({ event, figures }: ConsoleSummaryProps): ReactElement {
  const { listing, rsvpCount } = event;
  const heading = <HomeHeading home={listing} detail={formatSpan(event, listing.timeZone)} />;
  const qrCard = isOpen(event) && <QrCard event={event} />;
  const figuresCard = <ConsoleFigures figures={figures} rsvpCount={rsvpCount} />;

  return useIsWide() ? (
    <Row gap={4} align="stretch">
      <Column grow justify="space-between">
        {heading}
        {figuresCard}
      </Column>
      {qrCard}
    </Row>
  ) : (
    <Column>
      {heading}
      {qrCard}
      {figuresCard}
    </Column>
  );
}
