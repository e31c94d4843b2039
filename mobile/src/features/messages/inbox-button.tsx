import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { UnreadButton } from '@/ui/unread-button';
import { hasInbox, useUnreadMessages } from './use-unread-messages';

export function InboxButton(): ReactElement | null {
  const count = useUnreadMessages();
  if (!hasInbox(useUser())) return null;
  return <UnreadButton label="Messages" icon={MessageCircle} route="/threads" count={count} />;
}
