import { valuesOf } from '@open-house/contract/core/words';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { IconType } from '@/ui/icon';
import { ListRow, RowGroup } from '@/ui/list-row';
import { LEGAL_PAGES, useOpenLegalPage, type LegalPage } from './legal-pages';

const ICONS: Record<LegalPage, IconType> = { privacy: Lock, terms: FileText, support: LifeBuoy };

export function LegalRows(): ReactElement {
  const open = useOpenLegalPage();
  return (
    <RowGroup>
      {valuesOf(LEGAL_PAGES).map((page) => (
        <ListRow
          key={page}
          icon={ICONS[page]}
          title={LEGAL_PAGES[page]}
          onPress={() => open(page)}
        />
      ))}
    </RowGroup>
  );
}
