import { agentCode } from '@open-house/contract/agents/agent-profile';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { firstNameOf } from '@open-house/contract/contacts/first-name';
import type { Event } from '@open-house/contract/events/event';
import { hostingApi, type Host } from '@open-house/contract/hosting/endpoints';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { AgentCard } from '@/features/agents/agent-card';
import { EventHostChoice } from '@/features/events/host-choice';
import { EventHome } from '@/features/visits/event-home';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { LoadedScreen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { messageOf } from '@/ui/use-action';
import { useScreenRouter } from '@/ui/use-screen-router';
import { HostedEvent } from './hosted-event';

const TITLE = 'Change the host';

function HostCard({ host, children }: { host: Host; children: ReactNode }): ReactElement {
  return (
    <AgentCard name={host.name} detail={host.brokerage} photoId={host.photoId}>
      {children}
    </AgentCard>
  );
}

function PresentStandIn({ eventId, standIn }: { eventId: string; standIn: Host }): ReactElement {
  const { goBack } = useScreenRouter();
  const takeBack = useWrite(hostingApi.takeBack);

  async function hostItMyself(): Promise<void> {
    await takeBack({ eventId });
    toast.success("You're the host again.");
    goBack();
  }

  return (
    <Section title="Hosting for you">
      <HostCard host={standIn}>
        <Button kind="secondary" compact label="Take the event back" onPress={hostItMyself} />
      </HostCard>
    </Section>
  );
}

function HandOverForm({ event, standIn }: { event: Event; standIn: Host | null }): ReactElement {
  const { id: eventId } = event;
  const { goBack } = useScreenRouter();
  const handOver = useWrite(hostingApi.handOver);
  const form = useForm({ schema: hostingApi.handOver.input, onSubmit: (given) => save(given) });
  const typed = useWatch({ control: form.control, name: 'agentCode' });
  const code = agentCode.isValidSync(typed) && agentCode.cast(typed);
  const {
    data: agent,
    error,
    refetch,
  } = useRead(agentsApi.preview, code ? { agentCode: code } : null);

  async function save(given: { agentCode: string }): Promise<void> {
    // A slip of the finger must not show the attendees to a stranger, so the name is seen first.
    if (!agent) return void (await refetch({ throwOnError: true }));
    await handOver({ eventId, ...given });
    toast.success(`${agent.name} is the host now.`);
    goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={agent ? `Hand over to ${firstNameOf(agent.name)}` : 'Find the agent'}
    >
      <EventHome event={event} />
      {standIn && <PresentStandIn eventId={eventId} standIn={standIn} />}
      <EventHostChoice event={event} />
      <Section title="Hand it to another agent">
        <TextField
          form={form}
          name="agentCode"
          kind="code"
          label="Agent code"
          hint="Any verified agent can stand in. Their code is on their Clients tab."
        />
        {error && !form.problem && <Notice tone="danger" text={messageOf(error)} />}
        {agent && (
          <HostCard host={agent}>
            <IconLine icon={KeyRound} text="They get this event's QR code, kiosk and attendees." />
            <IconLine
              icon={EyeOff}
              text="They don't see anonymous visits from before they took over."
            />
            <IconLine icon={Lock} text="They get nothing else of this listing, or of yours." />
            <IconLine icon={Eye} text="You keep the console, and can take the event back." />
          </HostCard>
        )}
      </Section>
    </FormScreen>
  );
}

function HandOver({ event }: { event: Event }): ReactElement {
  const overview = useRead(hostingApi.overview, { eventId: event.id }, { keepOffline: true });
  return (
    <LoadedScreen title={TITLE} query={overview}>
      {({ standIn }) => <HandOverForm event={event} standIn={standIn} />}
    </LoadedScreen>
  );
}

export function HandOverScreen(): ReactElement {
  return <HostedEvent title={TITLE}>{(event) => <HandOver event={event} />}</HostedEvent>;
}
