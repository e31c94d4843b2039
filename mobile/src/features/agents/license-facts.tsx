import type { AgentProfile } from '@open-house/contract/agents/agent-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import { STATE_NAMES } from '@open-house/contract/core/states';
import type { ReactElement } from 'react';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function LicenseFacts({ profile }: { profile: AgentProfile }): ReactElement {
  const facts = {
    'License number': profile.licenseNo,
    'Member ID': profile.memberId,
    State: STATE_NAMES[profile.state],
    'Work phone': formatPhone(profile.phone),
  };
  return (
    <Row wrap align="flex-start">
      {Object.entries(facts).map(([label, value]) => (
        <Column key={label} gap={0} style={{ flexBasis: '40%', flexGrow: 1 }}>
          <Text size="caption" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Column>
      ))}
    </Row>
  );
}
