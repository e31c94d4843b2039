import { router, usePathname } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useUserIfAny } from '@/api/session';
import { ownRoute, withNext } from '@/shell/landing';
import { Button, IconButton } from '@/ui/button';
import { ReportSheet, type Reportable } from './report-sheet';

export function ReportButton({
  iconOnly,
  ...reportable
}: Reportable & { iconOnly?: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isSignedIn = useUserIfAny() !== null;
  const here = ownRoute(usePathname());
  const button = {
    icon: Flag,
    label: `Report this ${reportable.noun}`,
    onPress: () => (isSignedIn ? setOpen(true) : router.push(withNext('/sign-in', here))),
  };
  return (
    <>
      {iconOnly ? (
        <IconButton {...button} color="muted" />
      ) : (
        <Button {...button} kind="quiet" compact />
      )}
      {isOpen && <ReportSheet {...reportable} onClose={() => setOpen(false)} />}
    </>
  );
}
