import { countCharacters } from '@open-house/contract/core/fields';
import { dotted } from '@open-house/contract/core/words';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { MAX_MESSAGE_CHARACTERS } from '@open-house/contract/messages/message';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { useRead } from '@/api/queries';
import { useConnection, useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { HomeHeading } from '@/features/listings/home-heading';
import { AnonymousVisitCaution } from '@/features/visits/anonymous-visit-caution';
import type { Destination } from '@/outbox/queued-messages';
import { IconButton } from '@/ui/button';
import { Input } from '@/ui/form/text-field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { MIN_TARGET, space, useColors, useIsDesk } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { webStyle } from '@/ui/web-style';
import { AttachButton } from './attach-button';
import { useTypedText } from './use-typed-text';

const removeHome = (): void => router.setParams({ homeId: undefined });

function WaitingHome({ home }: { home: ListingBrief }): ReactElement {
  const listingId = home.id;
  const { data: meetings } = useRead(visitsApi.meetings, useUser().buyerProfile && { listingId });
  return (
    <>
      {meetings?.hostIsOwnAgent && <AnonymousVisitCaution listingId={listingId} />}
      <HomeHeading
        compact
        home={home}
        trailing={<IconButton label="Remove this home" icon={X} onPress={removeHome} />}
      />
    </>
  );
}

interface ComposerProps {
  to: Destination;
  takesFiles: boolean;
}

export function MessageComposer({ to, takesFiles }: ComposerProps): ReactElement {
  const { messageOutbox } = useConnection();
  const device = useDevice();
  const { action } = useColors();
  const hasKeyboard = useIsDesk() && Platform.OS === 'web';
  const { homeId: listingId } = useLocalSearchParams<{ homeId?: string }>();
  const { data: home } = useRead(listingDetailsApi.get, listingId ? { listingId } : null);
  const [typed, setTyped] = useTypedText(to);
  const text = typed.trim();
  const isTooLong = countCharacters(text) > MAX_MESSAGE_CHARACTERS;
  const canSend = Boolean(text || listingId) && !isTooLong;

  function send(): void {
    if (!canSend) return;
    setTyped('');
    if (listingId) removeHome();
    const label = dotted(listingId && (home?.address ?? 'A home'), text);
    messageOutbox.add({ id: device.newId(), to, text, listingId }, label).catch(() => {
      setTyped(typed);
      toast.error("This device has no room to keep the message, so it wasn't sent.");
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Column gap={2} style={styles.composer}>
      {home && <WaitingHome home={home} />}
      {isTooLong && (
        <Notice tone="danger" text={`Use at most ${MAX_MESSAGE_CHARACTERS} characters.`} />
      )}
      <Row gap={2} align="flex-end">
        {takesFiles && <AttachButton to={to} />}
        <Input
          multiline
          label="Message"
          placeholder="Message"
          value={typed}
          onChangeText={setTyped}
          onKeyPress={hasKeyboard ? sendOnEnter : undefined}
          style={styles.input}
          {...(Platform.OS === 'web' && { rows: 1 })}
        />
        <IconButton
          repeats
          label="Send"
          icon={ArrowUp}
          color="onAction"
          disabled={!canSend}
          onPress={send}
          style={{ backgroundColor: action }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { width: '100%' },
  input: {
    flex: 1,
    minHeight: MIN_TARGET,
    maxHeight: space(32),
    paddingHorizontal: space(4),
    paddingVertical: 11,
    borderRadius: MIN_TARGET / 2,
    ...webStyle({ fieldSizing: 'content' }),
  },
});
