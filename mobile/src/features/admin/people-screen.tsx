import { ROLES } from '@open-house/contract/accounts/user';
import { adminApi, type ListedUser } from '@open-house/contract/admin/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import UserSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { SearchBox } from '@/ui/search-box';
import { Empty } from '@/ui/states';
import { RoleSheet } from './role-sheet';

export function PeopleScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ListedUser>();
  const people = usePagedRead(adminApi.users, { search }, { keepPrevious: true });
  return (
    <>
      <ListScreen
        title="People"
        query={people}
        gap={2}
        renderItem={(person) => (
          <Card flush>
            <ListRow
              title={person.displayName}
              leading={
                <Avatar
                  name={person.displayName}
                  tone={person.role === 'agent' ? 'positive' : 'neutral'}
                  size={36}
                />
              }
              value={dotted(
                ROLES[person.role],
                person.isAdmin && 'Admin',
                person.isSuspended && 'Suspended',
                person.email ?? (person.phone && formatPhone(person.phone)),
              )}
              onPress={() => setChosen(person)}
            />
          </Card>
        )}
        empty={
          <Empty
            icon={UserSearch}
            title="Nobody matches"
            hint="Type the start of a name, a surname or an email, or a whole phone number."
          />
        }
      >
        <SearchBox
          label="Search people"
          placeholder="Name, email or phone"
          value={search}
          onChangeText={setSearch}
        />
      </ListScreen>
      {chosen && <RoleSheet person={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
