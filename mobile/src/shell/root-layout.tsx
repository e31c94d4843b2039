import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { SessionProvider } from '@/api/session';
import { DeletionFinisher } from '@/features/accounts/settings/deletion-finisher';
import { SignOutFinisher } from '@/features/accounts/sign-out/sign-out-finisher';
import { KioskLock } from '@/features/hosting/kiosk-lock';
import { Monitored } from '@/features/monitoring/monitored';
import { NotificationListener } from '@/features/notifications/notification-listener';
import { IncomingAlert } from '@/features/safety/incoming-alert';
import { PanicControl } from '@/features/safety/panic-control';
import { SafetyProvider } from '@/features/safety/safety-provider';
import { StatusBanner } from '@/outbox/status-banner';
import { ConfirmHost } from '@/ui/confirm';
import { KeyboardProvider } from '@/ui/keyboard';
import { AlwaysInReachContext } from '@/ui/sheets/panel';
import { SheetLayer } from '@/ui/sheets/sheet-layer';
import { IsDarkContext, useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { WithBottomBar, WithTopBar } from './edge-bars';
import { Gate } from './gate';
import { OverSkeleton } from './over-skeleton';
import { WithSideBar } from './side-bar';
import { UnlessLockedOut } from './unless-locked-out';
import { useHeadingFont } from './use-heading-font';

const panicControl = <PanicControl />;

function Screens(): ReactElement {
  const backgroundColor = useColors().ground;
  return (
    <WithTopBar bar={<StatusBanner />}>
      <WithSideBar>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
          screenLayout={({ route, children }) => (
            <OverSkeleton>
              <Gate route={route}>
                <UnlessLockedOut name={route.name}>{children}</UnlessLockedOut>
              </Gate>
            </OverSkeleton>
          )}
        />
      </WithSideBar>
    </WithTopBar>
  );
}

/** The panic control stands under all else, so no sheet, kiosk or crash takes it away. */
function Window(): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().ground }}>
      <WithBottomBar bar={panicControl}>
        <Monitored>
          <SheetLayer>
            <KioskLock>
              <Screens />
              <NotificationListener />
              <IncomingAlert />
            </KioskLock>
          </SheetLayer>
        </Monitored>
      </WithBottomBar>
    </View>
  );
}

export function RootLayout(): ReactElement | null {
  const canDrawText = useHeadingFont();
  const isDark = useColorScheme() === 'dark';
  if (!canDrawText) return null;
  return (
    <IsDarkContext value={isDark}>
      <ToastHost>
        <StatusBar style="auto" />
        <SessionProvider>
          <SignOutFinisher />
          <DeletionFinisher />
          <SafetyProvider>
            <AlwaysInReachContext value={panicControl}>
              <ConfirmHost>
                <KeyboardProvider>
                  <Window />
                </KeyboardProvider>
              </ConfirmHost>
            </AlwaysInReachContext>
          </SafetyProvider>
        </SessionProvider>
      </ToastHost>
    </IsDarkContext>
  );
}
