import { formatMoment } from '@open-house/contract/core/time';
import { isOpen, type Event } from '@open-house/contract/events/event';
import type { Summary } from '@open-house/contract/reports/figures';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EventHome } from '@/features/visits/event-home';
import { Button } from '@/ui/button';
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
  onEnlarge: () => void;
}

export function ConsoleSummary({ event, figures, onEnlarge }: ConsoleSummaryProps): ReactElement {
  const { listing, rsvpCount, checkInUrl, checkInCode, status, start } = event;
  const heading = <EventHome event={event} />;
  const stats = <ConsoleFigures figures={figures} rsvpCount={rsvpCount} />;
  const doorCode = isOpen(event) && checkInUrl && checkInCode && (
    <DoorCodeCard checkInUrl={checkInUrl}>
      <Column gap={0}>
        <Text size="small" color="muted">
          {status === 'live'
            ? 'Scan or type to sign in'
            : `Opens ${formatMoment(start, listing.timeZone)}`}
        </Text>
        <ShortCode code={checkInCode} />
      </Column>
      <Button kind="secondary" compact icon={Maximize} label="Enlarge" onPress={onEnlarge} />
    </DoorCodeCard>
  );

  return useIsWide() ? (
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
