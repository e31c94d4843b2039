import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import type { Route } from '@/shell/route';
import { IconButton } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

const TITLE = 'More ways to add a home';

export function MoreWaysToAdd(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isAgent = useUser().team?.seat !== 'assistant';

  function goTo(route: Route): void {
    setOpen(false);
    router.push(route);
  }

  return (
    <>
      <IconButton label={TITLE} icon={Ellipsis} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <RowGroup>
            <ListRow
              icon={FileUp}
              title="Import listings"
              detail="From a file that your MLS exports"
              onPress={() => goTo('/import-listings')}
            />
            {isAgent && (
              <ListRow
                icon={DoorOpen}
                title="Host for another agent"
                detail="For one who isn't on Open House"
                onPress={() => goTo('/listings/hosted')}
              />
            )}
            {isAgent && (
              <ListRow
                icon={Users}
                title="Join as a co-agent"
                detail="With their invitation code"
                onPress={() => goTo('/listings/join')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
