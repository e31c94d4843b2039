import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import type { Route } from '@/shell/route';
import { IconButton } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

const TITLE = "Add another agent's home";

export function OtherAgentsHomes(): ReactElement {
  const [isOpen, setOpen] = useState(false);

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
              icon={DoorOpen}
              title="Host for another agent"
              detail="For one who isn't on Open House"
              onPress={() => goTo('/listings/hosted')}
            />
            <ListRow
              icon={Users}
              title="Join as a co-agent"
              detail="With their invitation code"
              onPress={() => goTo('/listings/join')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
