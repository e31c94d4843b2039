import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';

/** What an agent sets once, for every door. */
export function DoorSettings(): ReactElement {
  return (
    <RowGroup>
      <RouteRow icon={Palette} title="Your brand" route="/brand" />
      <RouteRow icon={ListChecks} title="Sign-in questions" route="/sign-in-questions" />
      <RouteRow icon={QrCode} title="Standing QR code" route="/standing-code" />
    </RowGroup>
  );
}
