import { formatDate } from '@open-house/contract/core/time';
import { CRM_KINDS, type CrmConnection } from '@open-house/contract/crm/connection';
import { crmApi } from '@open-house/contract/crm/endpoints';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plug from 'lucide-react-native/icons/plug';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row, Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RouteRow } from '@/ui/route-row';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { messageOf } from '@/ui/use-action';

const DISCONNECT = {
  title: 'Disconnect your CRM?',
  message: "New leads stay in your client folder. Any that are waiting won't be sent.",
  action: 'Disconnect it',
};

function Connection({ kind, label, problem, testedAt }: CrmConnection): ReactElement {
  const confirm = useConfirm();
  const disconnect = useWrite(crmApi.disconnect);
  const sendTest = useWrite(crmApi.sendTest);
  const [testProblem, setTestProblem] = useState<string>();

  async function test(): Promise<void> {
    setTestProblem(undefined);
    try {
      await sendTest({});
      toast.success('Sent. Look for “Test Lead” in your CRM.');
    } catch (error) {
      setTestProblem(messageOf(error));
    }
  }

  return (
    <Card>
      <Column gap={0}>
        <Text bold>{CRM_KINDS[kind]}</Text>
        <Text size="small" color="muted">
          {label}
        </Text>
      </Column>
      {problem && (
        <Notice
          tone="warning"
          title="Leads are on hold"
          text={`${problem} They go once you change the details, or a test lead gets through.`}
        />
      )}
      {testProblem && <Notice tone="danger" text={testProblem} />}
      {testedAt && !problem && !testProblem && (
        <Badge tone="positive" icon={CircleCheck} label={`Tested ${formatDate(testedAt)}`} />
      )}
      <Button
        kind={testedAt && !problem ? 'secondary' : 'primary'}
        icon={Send}
        label="Send a test lead"
        onPress={test}
      />
      <Row wrap gap={2}>
        <Button
          kind="quiet"
          compact
          grow
          label="Change"
          onPress={() => router.push('/follow-up/crm')}
        />
        <Button
          kind="quiet"
          compact
          grow
          label="Disconnect"
          onPress={async () => (await confirm(DISCONNECT)) && disconnect({})}
        />
      </Row>
    </Card>
  );
}

export function CrmSection(): ReactElement {
  const query = useRead(crmApi.get, {});
  return (
    <Section title="Your CRM">
      <Text color="muted">Each new lead goes there once, with their answers.</Text>
      <Loaded query={query}>
        {({ connection }) =>
          connection ? (
            <Connection key={connection.label} {...connection} />
          ) : (
            <RowGroup>
              <RouteRow icon={Plug} title="Connect a CRM" route="/follow-up/crm" />
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}
