import type { DisclosureDocument } from '@open-house/contract/compliance/document';
import { dotted } from '@open-house/contract/core/words';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ListRow } from '@/ui/list-row';
import type { Action } from '@/ui/use-action';

interface DocumentRowProps {
  document: Pick<DisclosureDocument, 'fileName' | 'version' | 'sha256'>;
  onPress: Action;
}

export function DocumentRow({
  document: { fileName, version, sha256 },
  onPress,
}: DocumentRowProps): ReactElement {
  return (
    <ListRow
      icon={FileText}
      title={fileName}
      detail={dotted(`Version ${version}`, `Fingerprint ${sha256.slice(0, 8)}`)}
      onPress={onPress}
    />
  );
}
