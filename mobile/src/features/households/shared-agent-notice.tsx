import { listOf } from '@open-house/contract/core/words';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/notice';
import { useHousemateNames } from './use-housemates';

export function SharedAgentNotice(): ReactElement | null {
  const names = listOf(useHousemateNames());
  if (!names) return null;
  return <Notice icon={Users} text={`A change of agent also applies to ${names}.`} />;
}
