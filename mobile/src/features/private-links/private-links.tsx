import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { LinkCard } from './link-card';
import { NewLinkSheet, type NewLinkProps } from './new-link-sheet';

interface PrivateLinksProps extends NewLinkProps {
  /** The name of the server's `LinkPurpose`. */
  purpose: string;
  subjectId: string;
  /** While there is nothing to send. */
  disabled?: boolean;
}

/** The links that this agent issued to one thing, and a button that issues and sends another. */
export function PrivateLinks({
  purpose,
  subjectId,
  disabled,
  ...newLink
}: PrivateLinksProps): ReactElement {
  const links = usePagedRead(privateLinksApi.list, { purpose, subjectId });
  const [isIssuing, setIssuing] = useState(false);
  return (
    <Column>
      <PagedItems query={links} renderItem={(link) => <LinkCard link={link} />} />
      <Button
        kind="secondary"
        icon={Link}
        label={newLink.label}
        disabled={disabled}
        onPress={() => setIssuing(true)}
      />
      {isIssuing && <NewLinkSheet {...newLink} onClose={() => setIssuing(false)} />}
    </Column>
  );
}
