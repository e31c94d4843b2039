import { formatMoment } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import type { IssuedLink } from '@open-house/contract/private-links/private-link';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

const STOPPED = { expired: 'Expired', revoked: 'Revoked' };

function RevokeButton({ link: { id, recipient } }: { link: IssuedLink }): ReactElement {
  const revoke = useWrite(privateLinksApi.revoke);
  const confirm = useConfirm();

  async function askAndRevoke(): Promise<void> {
    const message = `It stops working at once, for ${recipient} and anyone they passed it to.`;
    if (!(await confirm({ title: 'Revoke this link?', message, action: 'Revoke link' }))) return;
    await revoke({ linkId: id });
    toast.success('Link revoked.');
  }

  return <Button kind="quiet" compact label="Revoke" onPress={askAndRevoke} />;
}

interface LinkCardProps {
  link: IssuedLink;
  /** For a list that mixes homes and purposes. */
  showsSubject?: boolean;
}

export function LinkCard({ link, showsSubject }: LinkCardProps): ReactElement {
  const { recipient, title, address, status, issuedAt, expiresAt } = link;
  const isActive = status === 'active';
  return (
    <Card role="article" aria-label={`Link for ${recipient}`}>
      <Row>
        <Column gap={0} grow>
          <Text bold>{recipient}</Text>
          {showsSubject && <Text size="small">{dotted(title, address)}</Text>}
          <Text size="small" color="muted">
            {isActive && expiresAt
              ? `Until ${formatMoment(expiresAt)}`
              : `Made ${formatMoment(issuedAt)}`}
          </Text>
        </Column>
        {isActive ? <RevokeButton link={link} /> : <Badge label={STOPPED[status]} />}
      </Row>
    </Card>
  );
}
