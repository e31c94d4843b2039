import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import type { SafetyPlan } from '@open-house/contract/safety/plan';
import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function ResumeContactsButton({ plan }: { plan: SafetyPlan }): ReactElement {
  const answer = useWrite(accountsApi.answerPausedLink);
  async function resume(): Promise<void> {
    for (const { pausedLinkId } of plan.pausedContacts) await answer({ pausedLinkId, keep: true });
  }
  return <Button compact label="Turn back on" onPress={resume} />;
}

/** It gives each number, since someone else may have set the account up and chosen them. */
export function PausedContacts({ plan }: { plan: SafetyPlan }): ReactElement | null {
  const { contacts, pausedContacts } = plan;
  if (pausedContacts.length === 0) return null;
  const people = pausedContacts.map(({ name, phone }) => `${name} at ${formatPhone(phone)}`);
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={
        contacts.length === 0
          ? 'Your panic button and timer alert nobody'
          : 'Some emergency contacts are off'
      }
      text={['Your password reset turned off:', ...people].join('\n')}
      action={
        <>
          <ResumeContactsButton plan={plan} />
          <Button
            kind="quiet"
            compact
            label="Review"
            onPress={() => router.push('/paused-links')}
          />
        </>
      }
    />
  );
}
