import { EMERGENCY_NUMBER } from '@open-house/contract/safety/alert';
import { Redirect } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { ContactsSection } from './contacts-section';
import { LocationSection } from './location-section';
import { PausedContacts } from './paused-contacts';
import { TimerSection } from './timer-section';
import { HOLD_SECONDS } from './use-hold';
import { usePlanRead, useWatch } from './use-safety';

const TITLE = 'Safety';

export function SafetyScreen(): ReactElement {
  const { role, hasSafetyTools } = useUser();
  const { error, refetch } = usePlanRead();
  const watch = useWatch();
  if (role !== 'agent') return <Redirect href="/" />;

  const screen = (
    <Screen wide title={TITLE} onRefresh={refetch}>
      <Loaded query={{ data: watch, error, refetch }}>
        {(loaded) => (
          <>
            <PausedContacts plan={loaded.plan} />
            <Notice
              icon={Siren}
              title="A panic button shows while you host"
              text={`Hold it for ${HOLD_SECONDS} seconds. It silently alerts your contacts with your location, opens a text to them and offers to call ${EMERGENCY_NUMBER}.`}
            />
            <Panes>
              <Pane>
                <ContactsSection {...loaded} />
              </Pane>
              <Pane>
                <TimerSection {...loaded} />
                <LocationSection />
              </Pane>
            </Panes>
          </>
        )}
      </Loaded>
    </Screen>
  );
  return hasSafetyTools === false ? <VerifiedOnly title={TITLE}>{screen}</VerifiedOnly> : screen;
}
