import { formatPhone } from '@open-house/contract/core/phone';
import { formatMoment } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import {
  describeNameSharing,
  describeSharedVisit,
  NAME_LABELS,
  ONE_CONTACT_IS_ENOUGH,
} from '@open-house/contract/messages/message-words';
import { sharedName, type NamePreview } from '@open-house/contract/messages/shared-name';
import { useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { LoadedScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

function ShareNameForm({
  title,
  threadId,
  preview,
}: {
  title: string;
  threadId: string;
  preview: NamePreview;
}): ReactElement {
  const { agentId, agentName, visits } = preview;
  const { displayName, phone, email } = useUser();
  const shareName = useWrite(messagesApi.shareName);
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: sharedName,
    defaults: { agentId, name: displayName, phone: phone && formatPhone(phone), email },
    async onSubmit(told) {
      await shareName({ ...told, agentId, threadId });
      toast.success(`${agentName} has your name, and you have a new code.`);
      goBack();
    },
  });
  return (
    <FormScreen title={title} form={form} submitLabel={`Share with ${agentName}`}>
      {describeNameSharing(preview).map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      <Section title={`${countOf(visits.length, 'visit')} under this code`}>
        {visits.map((visit) => (
          <Card key={visit.id}>
            <Column gap={0}>
              <Text bold>{visit.address}</Text>
              <Text size="small" color="muted">
                {formatMoment(visit.checkedInAt, visit.timeZone)}
              </Text>
            </Column>
            <Text size="small">{describeSharedVisit(visit, agentName)}</Text>
          </Card>
        ))}
        <Notice icon={RefreshCw} text="You get a new code, so your next visits are anonymous." />
      </Section>
      <Section title="Name and contact">
        <TextField form={form} name="name" kind="name" label={NAME_LABELS.name} />
        <TextField form={form} name="phone" kind="phone" label={NAME_LABELS.phone} />
        <TextField
          form={form}
          name="email"
          kind="email"
          label={NAME_LABELS.email}
          hint={ONE_CONTACT_IS_ENOUGH}
        />
      </Section>
    </FormScreen>
  );
}

export function ShareNameScreen({ title }: { title: string }): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return (
    <LoadedScreen title={title} query={useRead(messagesApi.previewName, { threadId })}>
      {(preview) => <ShareNameForm title={title} threadId={threadId} preview={preview} />}
    </LoadedScreen>
  );
}
