import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useShownEvent } from '@/features/safety/use-shown-event';
import { useKioskMode } from '@/features/safety/use-kiosk-mode';
import type { Kiosk } from './kiosk-context';
import { KioskForm } from './kiosk-form';
import { KioskWelcome } from './kiosk-welcome';

const THANKS_MS = 6_000;

export function KioskScreen({ kiosk }: { kiosk: Kiosk }): ReactElement {
  const [step, setStep] = useState<'welcome' | 'form' | 'thanks'>('welcome');
  useKioskMode();
  useShownEvent(kiosk.event.id);
  useKeepAwake('kiosk', { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // With no navigator to take it, the back button would close the app.
    const held = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => held.remove();
  }, []);

  useEffect(() => {
    if (step !== 'thanks') return;
    const timer = setTimeout(() => setStep('welcome'), THANKS_MS);
    return () => clearTimeout(timer);
  }, [step]);

  // The form is unmounted between guests, so nothing of one is left for the next.
  return step === 'form' ? (
    <KioskForm
      event={kiosk.event}
      onSaved={() => setStep('thanks')}
      onAbandon={() => setStep('welcome')}
    />
  ) : (
    <KioskWelcome kiosk={kiosk} isThanking={step === 'thanks'} onStart={() => setStep('form')} />
  );
}
