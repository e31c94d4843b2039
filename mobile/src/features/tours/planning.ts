import type { User } from '@open-house/contract/accounts/user';
import type { Route } from '@/shell/route';

export function planningFor({ role }: User, buyerId?: string): { title: string; route: Route } {
  if (role !== 'agent') return { title: 'Plan my open houses', route: '/tours/open-houses' };
  return { title: 'Plan a tour', route: buyerId ? `/tours/new?buyerId=${buyerId}` : '/tours/new' };
}
