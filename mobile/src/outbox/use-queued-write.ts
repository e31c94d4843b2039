import { useConnection } from '@/api/session';
import { useIsMounted } from '@/ui/use-is-mounted';
import type { Delivery } from './outbox';
import type { QueuedWrite } from './queued-writes';

/** A form's way into the outbox. What is refused after the form has closed stays there. */
export function useQueuedWrite(): (write: QueuedWrite, label: string) => Promise<Delivery> {
  const { outbox } = useConnection();
  const isOpen = useIsMounted();
  return (write, label) => outbox.submit(write, label, () => isOpen.current);
}
