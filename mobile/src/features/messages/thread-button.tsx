import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import type { Opening } from '@/outbox/queued-messages';
import { Button } from '@/ui/button';

/** Stands in the route for an id that the screen has yet to ask for. */
export const NEW_THREAD = 'new';

/** With a home, its card waits in the composer. */
export function openThread(opening: Opening, homeId?: string): void {
  const params = { ...opening, threadId: NEW_THREAD, ...(homeId && { homeId }) };
  router.push({ pathname: '/threads/[threadId]', params });
}

interface ThreadButtonProps {
  label: string;
  opening: Opening;
  homeId?: string;
  grow?: boolean;
}

export function ThreadButton({ opening, homeId, ...button }: ThreadButtonProps): ReactElement {
  return (
    <Button
      {...button}
      kind="secondary"
      compact
      icon={MessageCircle}
      onPress={() => openThread(opening, homeId)}
    />
  );
}

export function AskHostButton({ visitId }: { visitId: string }): ReactElement {
  return <ThreadButton label="Ask the host" opening={{ with: 'visit', visitId }} />;
}
