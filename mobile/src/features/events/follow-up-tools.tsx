import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';

export function FollowUpTools(): ReactElement {
  return (
    <Section title="Follow up">
      <RowGroup>
        <RouteRow icon={MessageSquare} title="Text your visitors" route="/texting" />
        <RouteRow icon={FileText} title="Report to a seller" route="/report-builder" />
        <RouteRow icon={FolderOpen} title="Find a contact" route="/contacts" />
      </RowGroup>
    </Section>
  );
}
