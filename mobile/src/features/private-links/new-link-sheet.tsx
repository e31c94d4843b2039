import {
  linkRequest,
  type LinkRequest,
  type NewLink,
} from '@open-house/contract/private-links/private-link';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import {
  KnownRecipients,
  type RecipientsWanted,
} from '@/features/link-recipients/known-recipients';
import { useCanSend } from '@/features/notifications/use-can-send';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { fillIn } from '@/ui/form/fill-in';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm, type Form } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useShare } from '@/ui/use-share';

export interface NewLinkProps {
  /** Of the button and its sheet, such as "Send a report link". */
  label: string;
  /** What whoever holds the link can see or do. */
  explanation?: string;
  /** Whom the agent can pick in place of typing. */
  known?: RecipientsWanted;
  defaults?: Partial<LinkRequest>;
  /** Calls the feature's own endpoint. */
  issue: (request: LinkRequest) => Promise<NewLink>;
}

function SendToField({ form }: { form: Form<LinkRequest> }): ReactElement | null {
  const canEmail = useCanSend('email');
  const canText = useCanSend('sms');
  if (!canEmail && !canText) return null;
  const emailLabel = canText ? 'Email or mobile number' : 'Email';
  return (
    <TextField
      form={form}
      name="sendTo"
      kind={canEmail ? 'email' : 'phone'}
      autoComplete="off"
      label={`${canEmail ? emailLabel : 'Mobile number'} (optional)`}
      hint="We send the link there. Leave it blank to share it yourself."
      next="submit"
    />
  );
}

export function NewLinkSheet({
  label,
  explanation,
  known,
  defaults,
  issue,
  onClose,
}: NewLinkProps & { onClose: () => void }): ReactElement {
  const share = useShare();
  const [unsent, setUnsent] = useState<NewLink & LinkRequest>();
  const form = useForm({
    schema: linkRequest,
    defaults,
    async onSubmit(request) {
      const link = await issue(request);
      if (!link.isSent) return setUnsent({ ...request, ...link });
      toast.success(`Link sent to ${request.recipient}.`);
      onClose();
    },
  });

  if (unsent) {
    const footer = <Button icon={Share} label="Share link" onPress={() => share(unsent.message)} />;
    return (
      <Sheet title={`Link for ${unsent.recipient}`} onClose={onClose} footer={footer}>
        {unsent.sendTo && <Notice tone="warning" text="We couldn't send it. Share it yourself." />}
        <Card>
          <Text size="small" selectable>
            {unsent.url}
          </Text>
        </Card>
        <Text color="muted">Anyone who has this link can open it. It is shown only now.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={label} onClose={onClose} footer={<Submit form={form} label="Create link" />}>
      {explanation && <Text color="muted">{explanation}</Text>}
      {known && (
        <KnownRecipients
          wanted={known}
          onPick={({ name, sendTo }) => fillIn(form, { recipient: name, sendTo })}
        />
      )}
      <TextField form={form} name="recipient" kind="words" label="Who is it for?" />
      <SendToField form={form} />
    </Sheet>
  );
}
