import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SessionProvider } from '@/api/session';
import { SignOutFinisher } from '@/features/accounts/sign-out/sign-out-finisher';
import { KioskLock } from '@/features/hosting/kiosk-lock';
import { Monitored } from '@/features/monitoring/monitored';
import { NotificationListener } from '@/features/notifications/notification-listener';
import { IncomingAlert } from '@/features/safety/incoming-alert';
import { PanicControl } from '@/features/safety/panic-control';
import { SafetyProvider } from '@/features/safety/safety-provider';
import { StatusBanner } from '@/outbox/status-banner';
import { ConfirmHost } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { AlwaysInReachContext } from '@/ui/sheet';
import { IsDarkContext, useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { Gate } from './gate';
import { OverSkeleton } from './over-skeleton';
import { SideBar } from './side-bar';
import { useHeadingFont } from './use-heading-font';

const panicControl = <PanicControl />;

function Screens(): ReactElement {
  const backgroundColor = useColors().ground;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor }}>
      <SafeAreaView style={{ flex: 1 }}>
        <Monitored>
          <KioskLock>
            <StatusBanner />
            <Row grow gap={0} align="stretch">
              <SideBar />
              <Stack
                screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
                screenLayout={({ route, children }) => (
                  <OverSkeleton>
                    <Gate route={route}>{children}</Gate>
                  </OverSkeleton>
                )}
              />
            </Row>
            <NotificationListener />
            <IncomingAlert />
          </KioskLock>
        </Monitored>
        {panicControl}
      </SafeAreaView>
    </KeyboardAvoidingView>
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
          <SafetyProvider>
            <AlwaysInReachContext value={panicControl}>
              <ConfirmHost>
                <Screens />
              </ConfirmHost>
            </AlwaysInReachContext>
          </SafetyProvider>
        </SessionProvider>
      </ToastHost>
    </IsDarkContext>
  );
}
