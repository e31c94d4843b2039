import { AGENT_STATUSES, type AgentStatus } from '@open-house/contract/agents/agent-profile';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import type { IconType } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export const STATUS_LOOKS: Record<AgentStatus, { icon: IconType; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  verified: { icon: BadgeCheck, tone: 'positive' },
  rejected: { icon: CircleX, tone: 'danger' },
};

export function AgentStatusBadge({ status }: { status: AgentStatus }): ReactElement {
  return <Badge label={AGENT_STATUSES[status]} tone={STATUS_LOOKS[status].tone} />;
}
