import { doorApi, type Welcome } from '@open-house/contract/door/endpoints';
import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useConnection, useIsOffline } from '@/api/session';
import { Branded } from '@/features/brands/branded';
import { useShownEvent } from '@/features/safety/use-shown-event';
import { useKioskMode } from '@/features/safety/use-kiosk-mode';
import type { Kiosk } from './kiosk-context';
import { KioskForm } from './kiosk-form';
import { KioskTakePage } from './kiosk-take-page';
import { KioskWelcome } from './kiosk-welcome';
import { useWelcome } from './use-welcome';

const THANKS_MS = 8_000;

type Step =
  | { name: 'welcome' | 'form' | 'mailed' }
  /** `visitId` is set once the server has the sign-in. */
  | { name: 'thanks'; visitId?: string }
  | { name: 'page'; visitId: string; passUrl: string };

const THANKS: Partial<Record<Step['name'], string>> = {
  thanks: 'Enjoy the tour.',
  mailed: GUEST_WORDS.pageSent,
};

// Each step is unmounted as it ends, so nothing of one guest is left for the next.
function Steps({ kiosk, welcome }: { kiosk: Kiosk; welcome: Welcome }): ReactElement {
  const { event } = kiosk;
  const [step, setStep] = useState<Step>({ name: 'welcome' });
  const [isAsking, setAsking] = useState(false);
  const { call } = useConnection();
  const isOffline = useIsOffline();
  const thanks = THANKS[step.name];
  const visitId = 'visitId' in step && step.visitId;
  const startOver = (): void => setStep({ name: 'welcome' });

  useEffect(() => {
    if (!thanks || isAsking) return;
    const timer = setTimeout(() => setStep({ name: 'welcome' }), THANKS_MS);
    return () => clearTimeout(timer);
  }, [thanks, isAsking]);

  useEffect(() => {
    if (!visitId) return;
    // With no signal, the pass runs out by itself.
    return () => void call(doorApi.endGuestPass, { eventId: event.id, visitId }).catch(() => {});
  }, [call, event.id, visitId]);

  async function takePage(visitId: string): Promise<void> {
    setAsking(true);
    const { url } = await call(doorApi.guestPass, { eventId: event.id, visitId }).finally(() =>
      setAsking(false),
    );
    // On a slow signal the next guest may have begun.
    setStep((now) => (now === step ? { name: 'page', visitId, passUrl: url } : now));
  }

  if (step.name === 'form') {
    return (
      <KioskForm
        event={event}
        doorForm={welcome.form}
        onSaved={(delivery, visitId) =>
          setStep({ name: 'thanks', ...(delivery === 'sent' && { visitId }) })
        }
        onAbandon={startOver}
      />
    );
  }
  if (step.name === 'page')
    return (
      <KioskTakePage
        event={event}
        {...step}
        onMailed={() => setStep({ name: 'mailed' })}
        onDone={startOver}
      />
    );
  return (
    <KioskWelcome
      kiosk={kiosk}
      brand={welcome.brand}
      thanks={thanks}
      onStart={() => setStep({ name: 'form' })}
      onTakePage={visitId && !isOffline ? () => takePage(visitId) : undefined}
    />
  );
}

export function KioskScreen({ kiosk }: { kiosk: Kiosk }): ReactElement {
  const welcome = useWelcome(kiosk.event.id, kiosk.welcome);
  useKioskMode();
  useShownEvent(kiosk.event.id);
  useKeepAwake('kiosk', { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // With no navigator to take it, the back button would close the app.
    const held = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => held.remove();
  }, []);

  return (
    <Branded color={welcome.brand.color}>
      <Steps kiosk={kiosk} welcome={welcome} />
    </Branded>
  );
}
