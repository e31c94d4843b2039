import { eventConsoleApi, type RankedAttendee } from '@open-house/contract/event-console/endpoints';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';

export function StarButton({ person }: { person: RankedAttendee }): ReactElement {
  const { id: visitId, eventId, label } = person;
  const mark = useWrite(eventConsoleApi.mark);
  const [isOn, change] = useOptimisticValue(person.isStarred, (isStarred) =>
    mark({ eventId, visitId, isStarred }),
  );
  return (
    <IconButton
      label={`${isOn ? 'Unstar' : 'Star'} ${label}`}
      icon={Star}
      filled={isOn}
      color={isOn ? 'action' : 'muted'}
      onPress={() => change(!isOn)}
    />
  );
}
