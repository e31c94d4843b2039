import { formatDate, formatTime } from '@open-house/contract/core/time';
import type { TextPermission } from '@open-house/contract/texting/consent';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { OptInButton } from './opt-in-button';

interface ConsentCardProps extends TextPermission {
  headline: string;
  warning?: ReactNode;
  /** Buttons, for anyone who has not opted out. */
  children: ReactNode;
}

function explain({ block, consent, optedOutAt }: TextPermission): string {
  if (optedOutAt)
    return `Since ${formatDate(optedOutAt)}. Only they can undo it, with a code that we send them.`;
  if (block === 'represented') return 'Nothing is sent to them while they have one.';
  if (!consent) return 'They can agree when they sign in at an open house.';
  const { byAgent, enteredByHost, givenAt, wording } = consent;
  const ticked = enteredByHost ? "Ticked on the host's device" : 'They ticked';
  return `${byAgent ? 'You recorded' : ticked} on ${formatDate(givenAt)} at ${formatTime(givenAt)}: “${wording}”`;
}

export function ConsentCard({
  headline,
  warning,
  children,
  ...permission
}: ConsentCardProps): ReactElement {
  const { block } = permission;
  return (
    <Card>
      <Badge
        tone={block ? 'warning' : 'positive'}
        icon={block ? Ban : CircleCheck}
        label={headline}
      />
      <Text size="small" color="muted">
        {explain(permission)}
      </Text>
      {warning}
      <Row wrap gap={2}>
        {block === 'opted_out' ? <OptInButton /> : children}
      </Row>
    </Card>
  );
}
