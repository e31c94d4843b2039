import { EMAIL_BLOCKS } from '@open-house/contract/consents/permission';
import type { Contact } from '@open-house/contract/contacts/contact';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { ConsentCard } from './consent-card';
import { useOptOut } from './use-opt-out';

export function EmailPermissionCard({ name, emailing }: Contact): ReactElement | null {
  const optOut = useOptOut('emails');
  const { address, block } = emailing;
  // The app emails nobody who was never asked.
  if (!address || block === 'no_consent' || block === 'represented') return null;
  return (
    <ConsentCard {...emailing} headline={block ? EMAIL_BLOCKS[block] : 'Agreed to emails'}>
      <Button
        kind="secondary"
        compact
        grow
        label="Unsubscribe them"
        onPress={() => optOut(name, address)}
      />
    </ConsentCard>
  );
}
