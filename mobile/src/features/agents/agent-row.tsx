import { formatPhone } from '@open-house/contract/core/phone';
import type { ListingAgent } from '@open-house/contract/listing-people/listing-people';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { leaveFor } from '@/ui/leave-for';
import { ListRow } from '@/ui/list-row';

export function CallButton({ name, phone }: Pick<ListingAgent, 'name' | 'phone'>): ReactElement {
  const { otherApps } = useDevice();
  return (
    <IconButton
      label={`Call ${name}`}
      icon={Phone}
      color="action"
      onPress={() => leaveFor(otherApps.dial(phone))}
    />
  );
}

interface AgentRowProps {
  agent: ListingAgent;
  /** In place of their brokerage and number. */
  detail?: string;
}

export function AgentRow({ agent, detail }: AgentRowProps): ReactElement {
  const { name, brokerage, phone, photoId } = agent;
  return (
    <ListRow
      leading={<Avatar name={name} photoId={photoId} />}
      title={name}
      detail={detail ?? (phone ? `${brokerage}\n${formatPhone(phone)}` : brokerage)}
      trailing={phone ? <CallButton name={name} phone={phone} /> : undefined}
    />
  );
}
