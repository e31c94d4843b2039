import type { User } from '@open-house/contract/accounts/user';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { isVerified } from '@/features/agents/agent-status';

export const hasInbox = (user: User): boolean => user.role !== 'agent' || isVerified(user);

export function useUnreadMessages(): number {
  return useRead(messagesApi.unread, hasInbox(useUser()) ? {} : null).data?.count ?? 0;
}
