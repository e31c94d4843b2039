import type { AgentProfile } from '@open-house/contract/agents/agent-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import { STATE_NAMES } from '@open-house/contract/core/states';
import type { ReactElement } from 'react';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** Two to a line, unless one needs more to stay whole. */
const FACT = { minWidth: '50%', maxWidth: '100%', paddingRight: space(2) } as const;

export function LicenseFacts({ profile }: { profile: AgentProfile }): ReactElement {
  const facts = {
    'License number': profile.licenseNo,
    'Member ID': profile.memberId,
    State: STATE_NAMES[profile.state],
    'Work phone': formatPhone(profile.phone),
  };
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: space(3) }}>
      {Object.entries(facts).map(([label, value]) => (
        <Column key={label} gap={0} style={FACT}>
          <Text size="caption" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Column>
      ))}
    </Row>
  );
}
