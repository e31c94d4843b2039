import { agentsApi, type Application } from '@open-house/contract/agents/endpoints';
import { formatMoment } from '@open-house/contract/core/time';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { LicenseFacts } from '@/features/agents/license-facts';
import { AgentCard } from '@/features/agents/agent-card';
import { Button } from '@/ui/button';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';

export function ApplicationCard({
  application,
  onReject,
}: {
  application: Application;
  onReject: () => void;
}): ReactElement {
  const { id: userId, displayName, brokerage, photoId, email, status, appliedAt } = application;
  const setStatus = useWrite(agentsApi.setStatus);

  async function verify(): Promise<void> {
    await setStatus({ userId, appliedAt, status: 'verified' });
    toast.success(`${displayName} is verified.`);
  }

  return (
    <AgentCard name={displayName} detail={brokerage} photoId={photoId}>
      <LicenseFacts profile={application} />
      <Column gap={1}>
        {email && <IconLine icon={Mail} text={email} />}
        <IconLine icon={Clock} text={`Applied ${formatMoment(appliedAt)}`} />
      </Column>
      {application.isLicenseInUse && (
        <Notice tone="warning" text="Another verified agent has this license number." />
      )}
      {application.rejectionReason && (
        <Notice title="The reason" text={application.rejectionReason} />
      )}
      <Row wrap gap={2}>
        {status !== 'rejected' && (
          <Button grow compact kind="secondary" label="Reject" onPress={onReject} />
        )}
        {status !== 'verified' && <Button grow compact label="Verify" onPress={verify} />}
      </Row>
    </AgentCard>
  );
}
