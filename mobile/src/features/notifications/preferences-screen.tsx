import { valuesOf } from '@open-house/contract/core/words';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { NOTIFICATION_KINDS, type KindWords } from '@open-house/contract/notifications/kinds';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Notice } from '@/ui/notice';
import { SavedSwitch } from '@/ui/saved-switch';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { PushPrompt } from './push-prompt';
import { usePushPermission } from './use-push';

const NO_PUSH = 'On this device, notifications appear only while Open House is open.';
const HOW_TO_INSTALL = 'To get them on an iPhone, choose Share, then Add to Home Screen.';

function DeviceNotice(): ReactElement {
  const { permission } = usePushPermission();
  if (permission === 'unavailable')
    return <Notice text={Platform.OS === 'web' ? `${NO_PUSH} ${HOW_TO_INSTALL}` : NO_PUSH} />;
  return <PushPrompt isVital reason="You hear of these only while the app is open." />;
}

export function PreferencesScreen(): ReactElement {
  const preferences = useRead(notificationsApi.preferences, {});
  const setPreference = useWrite(notificationsApi.setPreference);
  const reader = useUser().role === 'agent' ? 'agent' : 'consumer';
  const offered = valuesOf(NOTIFICATION_KINDS).flatMap((kind) => {
    const { label, hints }: KindWords = NOTIFICATION_KINDS[kind];
    return hints[reader] ? [{ kind, label, hint: hints[reader] }] : [];
  });
  return (
    <Screen title="Notifications">
      <DeviceNotice />
      <Text color="muted">Choose what interrupts you. Everything still shows in Activity.</Text>
      <Loaded query={preferences}>
        {({ silenced }) => (
          <Card style={{ gap: space(5) }}>
            {offered.map(({ kind, ...words }) => (
              <SavedSwitch
                key={kind}
                {...words}

                isOn={!silenced.includes(kind)}
                save={(push) => setPreference({ kind, push })}
              />
            ))}
          </Card>
        )}
      </Loaded>
      <IconLine icon={Shield} text="Panic alerts and safety reminders stay on." />
    </Screen>
  );
}
