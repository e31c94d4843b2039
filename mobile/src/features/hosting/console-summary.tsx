import { formatMoment } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { isOpen, type Event } from '@open-house/contract/events/event';
import type { Summary } from '@open-house/contract/reports/figures';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Maximize from 'lucide-react-native/icons/maximize-2';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OtherVisitors } from '@/features/reports/other-visitors';
import { EventHome } from '@/features/visits/event-home';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Divider, Row } from '@/ui/layout';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { ConsoleFigures } from './console-figures';
import { DoorCodeCard } from './door-code-card';

interface ConsoleSummaryProps {
  event: Event;
  figures: Summary | undefined;
  /** On a phone, it leaves most of the screen to the people. */
  isCompact: boolean;
  /** The figures then wait to be asked for. */
  isCrowded: boolean;
  onEnlarge: () => void;
}

export function ConsoleSummary({
  event,
  figures,
  isCompact,
  isCrowded,
  onEnlarge,
}: ConsoleSummaryProps): ReactElement {
  const { listing, rsvpCount, checkInUrl, checkInCode, status, start } = event;
  const heading = <EventHome event={event} />;
  const stats = (
    <>
      <ConsoleFigures figures={figures} rsvpCount={rsvpCount} />
      {figures && <OtherVisitors summary={figures} />}
    </>
  );
  const isWide = useIsWide();
  const [showsFigures = !isCrowded, setShowsFigures] = useState<boolean>();
  const doorUrl = isOpen(event) && checkInUrl;
  const code = checkInCode && (
    <Column gap={0}>
      <Text size="small" color="muted">
        {status === 'live'
          ? 'Scan or type to sign in'
          : `Opens ${formatMoment(start, listing.timeZone)}`}
      </Text>
      <ShortCode code={checkInCode} />
    </Column>
  );

  if (isCompact && !isWide) {
    return (
      <Card style={{ padding: space(3), paddingRight: space(1) }}>
        <Row gap={0}>
          <Column gap={0} grow>
            <Text bold numberOfLines={1}>
              {listing.address}
            </Text>
            <Text size="small" color="muted">
              {dotted(
                figures && countOf(figures.visits, 'visitor'),
                doorUrl && `Code ${checkInCode}`,
              )}
            </Text>
          </Column>
          <IconButton
            label="Figures"
            aria-expanded={showsFigures}
            icon={ChartColumn}
            color="action"
            onPress={() => setShowsFigures(!showsFigures)}
          />
          {doorUrl && (
            <IconButton
              label="Show the QR code"
              icon={QrCodeIcon}
              color="action"
              onPress={onEnlarge}
            />
          )}
        </Row>
        {showsFigures && stats}
      </Card>
    );
  }

  const doorCode = doorUrl && (
    <DoorCodeCard checkInUrl={doorUrl}>
      {code}
      <Button kind="secondary" compact icon={Maximize} label="Enlarge" onPress={onEnlarge} />
    </DoorCodeCard>
  );
  return isWide ? (
    <Row gap={4} align="stretch">
      <Card style={{ flex: 1, justifyContent: 'space-between' }}>
        {heading}
        <Divider />
        {stats}
      </Card>
      {doorCode && <View style={{ width: space(90) }}>{doorCode}</View>}
    </Row>
  ) : (
    <Column>
      {heading}
      {doorCode}
      <Card>{stats}</Card>
    </Column>
  );
}
