import type { Contact } from '@open-house/contract/contacts/contact';
import { RECORDED_CONSENT_WORDING, TEXT_BLOCKS } from '@open-house/contract/texting/consent';
import { textingApi } from '@open-house/contract/texting/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { ConsentCard } from '@/features/consents/consent-card';
import { useOptOut } from '@/features/consents/use-opt-out';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { leaveFor } from '@/ui/leave-for';
import { LateHourWarning } from './late-hour-warning';

export function PermissionCard({ id: contactId, name, texting }: Contact): ReactElement | null {
  const { address: phone, block } = texting;
  const { composer } = useDevice();
  const confirm = useConfirm();
  const optOut = useOptOut();
  const recordConsent = useWrite(textingApi.recordConsent);
  const action = { kind: 'secondary', compact: true, grow: true } as const;
  if (!phone) return null;

  async function askThenRecord(): Promise<void> {
    const question = {
      title: `Did ${name} agree to texts?`,
      message: `This is kept with the time: “${RECORDED_CONSENT_WORDING}”`,
      action: 'They agreed',
    };
    if (await confirm(question)) await recordConsent({ contactId });
  }

  return (
    <ConsentCard
      {...texting}
      headline={block ? TEXT_BLOCKS[block] : 'Agreed to texts'}
      warning={!block && <LateHourWarning />}
    >
      {!block && (
        <Button
          {...action}
          label="Write a text"
          onPress={() => leaveFor(composer.open([phone], ''))}
        />
      )}
      {block === 'no_consent' && (
        <Button {...action} label="Record consent" onPress={askThenRecord} />
      )}
      <Button {...action} label="Record opt-out" onPress={() => optOut(name, phone)} />
    </ConsentCard>
  );
}
