import { CODES_UNAVAILABLE, type CodeChannel } from '@open-house/contract/accounts/credentials';
import { email, REQUIRED } from '@open-house/contract/core/fields';
import { formatPhone, phone } from '@open-house/contract/core/phone';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { useState, type ReactNode } from 'react';
import { object } from 'yup';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { TextConsent } from './text-consent';
import { useSendsCodes } from './use-sends-codes';

const RECIPIENTS = {
  sms: { kind: 'phone', label: 'Mobile number', schema: object({ to: phone.required(REQUIRED) }) },
  email: { kind: 'email', label: 'Email', schema: object({ to: email.required(REQUIRED) }) },
} as const;

export interface SentCode {
  to: string;
  /** The recipient as people write it. */
  shownTo: string;
  notice: string;
  resend: () => Promise<void>;
  startOver: () => void;
}

interface CodeFlowProps {
  title: string;
  channel: CodeChannel;
  /** The recipient, as typed on an earlier screen. */
  typed?: string;
  explanation: string;
  sendLabel: string;
  send: (to: string) => Promise<{ notice: string }>;
  /** Above the first step's explanation. */
  header?: ReactNode;
  /** The second step's whole screen. */
  children: (sent: SentCode) => ReactNode;
}

/** Asks where to send a one-time code, sends it, and hands on to the step that takes it. */
export function CodeFlow({
  title,
  channel,
  typed,
  explanation,
  sendLabel,
  send,
  header,
  children,
}: CodeFlowProps): ReactNode {
  const [sent, setSent] = useState<{ to: string; notice: string }>();
  const sendsCodes = useSendsCodes(channel);
  const { schema, ...field } = RECIPIENTS[channel];
  const sendTo = async (to: string): Promise<void> => setSent({ to, ...(await send(to)) });
  const form = useForm({ schema, defaults: { to: typed }, onSubmit: ({ to }) => sendTo(to) });

  if (sent) {
    return children({
      ...sent,
      shownTo: channel === 'sms' ? formatPhone(sent.to) : sent.to,
      resend: () => sendTo(sent.to),
      startOver: () => setSent(undefined),
    });
  }
  if (sendsCodes === false) {
    return (
      <Screen title={title}>
        {header}
        <Empty
          icon={MessageSquareOff}
          tone="neutral"
          title="Not available here"
          hint={CODES_UNAVAILABLE.message}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<Submit form={form} label={sendLabel} />}>
      {header}
      <Text color="muted">{explanation}</Text>
      <TextField form={form} name="to" {...field} autoFocus={!header} next="submit" />
      {channel === 'sms' && <TextConsent />}
    </Screen>
  );
}
