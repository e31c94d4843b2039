import { messagesApi } from '@open-house/contract/messages/endpoints';
import { BLOCK_EFFECT } from '@open-house/contract/messages/message-words';
import { mayShareName, type Thread } from '@open-house/contract/messages/thread';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import type { Route } from '@/shell/route';
import { IconButton } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { SavedSwitch } from '@/ui/saved-switch';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function ThreadMenu({ thread }: { thread: Thread }): ReactElement {
  const { id: threadId, title, isMuted, others, listingId, ownVisit } = thread;
  const mute = useWrite(messagesApi.mute);
  const block = useWrite(messagesApi.block);
  const [isOpen, setOpen] = useState(false);

  function goTo(route: Route): void {
    setOpen(false);
    router.push(route);
  }

  return (
    <>
      <IconButton label="Conversation settings" icon={Info} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {listingId !== null && (
            <RowGroup>
              <ListRow
                icon={House}
                title="See the home"
                onPress={() => goTo(`/listings/${listingId}`)}
              />
              {ownVisit && mayShareName(ownVisit) && (
                <ListRow
                  icon={UserCheck}
                  title="Share my name"
                  onPress={() => goTo(`/threads/${threadId}/share-name`)}
                />
              )}
            </RowGroup>
          )}
          <SavedSwitch
            label="Mute"
            hint="Messages still arrive, with no notification."
            isOn={isMuted}
            save={(isOn) => mute({ threadId, isMuted: isOn })}
          />
          {others.map(({ id: personId, name, isBlocked }) => (
            <SavedSwitch
              key={personId}
              label={`Block ${name}`}
              hint={BLOCK_EFFECT}
              isOn={isBlocked}
              save={(isOn) => block({ threadId, personId, isBlocked: isOn })}
            />
          ))}
          <Text size="small" color="muted">
            To report a message, tap it.
          </Text>
        </Sheet>
      )}
    </>
  );
}
