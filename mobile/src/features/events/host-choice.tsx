import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { Choices } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';
import { toast } from '@/ui/toast';

interface HostChoiceProps {
  listingId: string;
  hostId: string | null | undefined;
  onChange: (hostId: string) => unknown;
}

/** The listing's agents and their teammates. It draws nothing for an agent who works alone. */
export function HostChoice({ listingId, hostId, onChange }: HostChoiceProps): ReactElement | null {
  const hosts = useRead(eventsApi.possibleHosts, { listingId }).data?.items ?? [];
  if (hosts.length < 2) return null;
  const options = hosts.map(({ id, name }) => [id, name] as const);
  return (
    <FieldFrame label="Host" hint="They keep the door, and the leads from it.">
      <Choices label="Host" options={options} value={hostId ?? undefined} onChange={onChange} />
    </FieldFrame>
  );
}

/** Takes effect at once. */
export function EventHostChoice({ event }: { event: Event }): ReactElement {
  const pickHost = useWrite(eventsApi.pickHost);
  const [hostId, setHostId] = useOptimisticValue(event.hostId ?? '', async (chosenId) => {
    const { hostName } = await pickHost({ eventId: event.id, hostId: chosenId });
    toast.success(`${hostName} is the host now.`);
  });
  return <HostChoice listingId={event.listingId} hostId={hostId} onChange={setHostId} />;
}
