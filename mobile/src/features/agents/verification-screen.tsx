import type { AgentStatus } from '@open-house/contract/agents/agent-profile';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AgentStatusBadge, STATUS_LOOKS } from './agent-status-badge';
import { AssistantRow } from './assistant-row';
import { LicenseFacts } from './license-facts';

const HEADLINES: Record<AgentStatus, { title: string; hint: string }> = {
  pending: {
    title: "We're checking your license",
    hint: "Your tools unlock by themselves, and we'll notify you. There's no need to wait here.",
  },
  verified: { title: "You're verified", hint: 'Every agent tool is open to you.' },
  rejected: { title: "We couldn't verify you", hint: 'Check your details, then apply again.' },
};

const editLicense = (): void => router.push('/settings/license');

export function VerificationScreen(): ReactElement {
  const profile = useUser().agentProfile;
  const { goBack } = useScreenRouter();
  if (!profile) return <Redirect href="/" />;
  const { status, rejectionReason, brokerage } = profile;
  return (
    <Screen
      title="Verification"
      footer={
        status === 'rejected' ? (
          <Button label="Apply again" onPress={editLicense} />
        ) : (
          <Row wrap gap={2}>
            <Button grow kind="secondary" label="Edit details" onPress={editLicense} />
            <Button grow label="Done" onPress={goBack} />
          </Row>
        )
      }
    >
      <Empty {...STATUS_LOOKS[status]} {...HEADLINES[status]} />
      {status === 'pending' && <PushPrompt reason="Hear the moment that you're verified." />}
      {rejectionReason && <Notice tone="danger" title="The reason" text={rejectionReason} />}
      <Card>
        <Row wrap gap={2} justify="space-between">
          <Text bold>{brokerage}</Text>
          <AgentStatusBadge status={status} />
        </Row>
        <Divider />
        <LicenseFacts profile={profile} />
      </Card>
      <AssistantRow />
    </Screen>
  );
}
