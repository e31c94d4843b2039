import { formatPhone } from '@open-house/contract/core/phone';
import { countOf, dotted } from '@open-house/contract/core/words';
import { alertTitle, type OutsideAgent } from '@open-house/contract/offer-alerts/offer-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Text } from '@/ui/text';

interface OutsideAgentsProps {
  agents: OutsideAgent[];
  address: string;
  /** Of an alert that was sent, since only that records the seller's approval. */
  message?: string;
}

export function OutsideAgents({
  agents,
  address,
  message,
}: OutsideAgentsProps): ReactElement | null {
  const { composer } = useDevice();
  if (agents.length === 0) return null;
  const text = (phone: string): Promise<void> =>
    leaveFor(
      composer.open([phone], message ? `${alertTitle(address)}. ${message}` : `About ${address}: `),
    );
  return (
    <Section title="Agents to tell yourself">
      <Text size="small" color="muted">
        Visitors named these agents. They aren't on the app, so no alert reaches them.
      </Text>
      <RowGroup>
        {agents.map(({ name, phone, visits }) => (
          <ListRow
            key={phone ?? name}
            title={name ?? 'Name not given'}
            detail={dotted(
              phone ? formatPhone(phone) : 'No number given',
              countOf(visits, 'visit'),
            )}
            trailing={
              phone && (
                <Button
                  kind="secondary"
                  compact
                  icon={MessageSquare}
                  label="Text"
                  aria-label={`Text ${name ?? formatPhone(phone)}`}
                  onPress={() => text(phone)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
