import { formatMoment } from '@open-house/contract/core/time';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import type { OfferAlert } from '@open-house/contract/offer-alerts/offer-alert';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row, Section } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Text } from '@/ui/text';

export function TextGuestsButton({ alert }: { alert: OfferAlert }): ReactElement {
  return (
    <Button
      kind="secondary"
      compact
      icon={MessageSquare}
      label="Text guests"
      onPress={() => router.push(`/texting?listingId=${alert.listingId}&offerAlertId=${alert.id}`)}
    />
  );
}

interface SentAlertsProps {
  home: ListingBrief;
  canText: boolean;
}

export function SentAlerts({ home, canText }: SentAlertsProps): ReactElement | null {
  const alerts = usePagedRead(offerAlertsApi.sent, { listingId: home.id });
  if (!alerts.data?.pages[0]?.items.length) return null;
  return (
    <Section title="Already sent">
      <PagedItems
        query={alerts}
        renderItem={(alert) => (
          <Card>
            <Column gap={1}>
              <Text size="small" color="muted">
                {formatMoment(alert.sentAt, home.timeZone)}
              </Text>
              <Text>{alert.message}</Text>
            </Column>
            {canText && (
              <Row>
                <TextGuestsButton alert={alert} />
              </Row>
            )}
          </Card>
        )}
      />
    </Section>
  );
}
