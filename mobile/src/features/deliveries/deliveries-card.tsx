import { formatMoment } from '@open-house/contract/core/time';
import { crmApi } from '@open-house/contract/crm/endpoints';
import {
  deliveriesApi,
  DELIVERY_KINDS,
  DELIVERY_STATES,
  type Delivery,
  type DeliveryState,
} from '@open-house/contract/deliveries/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';

const TONES: Partial<Record<DeliveryState, Tone>> = {
  sent: 'positive',
  unconfirmed: 'warning',
  failed: 'danger',
};

function explain({ state, reason, at }: Delivery): string {
  if (state !== 'waiting') return reason ?? formatMoment(at);
  return reason ? `${reason} Next try: ${formatMoment(at)}` : `Goes ${formatMoment(at)}`;
}

const canBeRetried = ({ kind, state }: Delivery): boolean =>
  kind === 'crm' && (state === 'failed' || state === 'unconfirmed');

export function DeliveriesCard({ contactId }: { contactId: string }): ReactElement | null {
  const deliveries = useRead(deliveriesApi.ofContact, { contactId }).data?.deliveries;
  const retry = useWrite(crmApi.retry);
  if (!deliveries?.length) return null;
  return (
    <Card>
      <Text bold heading={3}>
        Follow-up
      </Text>
      <FirstFew items={deliveries} count={3} noun="item">
        {(delivery) => (
          <Column role="group" aria-label={DELIVERY_KINDS[delivery.kind]} gap={0}>
            <Row wrap gap={2} justify="space-between">
              <Text>{DELIVERY_KINDS[delivery.kind]}</Text>
              <Badge tone={TONES[delivery.state]} label={DELIVERY_STATES[delivery.state]} />
            </Row>
            <Text size="small" color="muted">
              {explain(delivery)}
            </Text>
          </Column>
        )}
      </FirstFew>
      {deliveries.some(canBeRetried) && (
        <Button
          kind="secondary"
          compact
          label="Send to the CRM again"
          onPress={() => retry({ contactId })}
        />
      )}
    </Card>
  );
}
