import { formatPhone } from '@open-house/contract/core/phone';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { leaveFor } from '@/ui/leave-for';
import { ListRow } from '@/ui/list-row';

interface RowProps {
  /** For a sheet, which closes once the other app has opened. */
  onLeft?: () => void;
}

export function CallRow({ phone, onLeft }: RowProps & { phone: string }): ReactElement {
  const { otherApps } = useDevice();
  return (
    <ListRow
      icon={Phone}
      title="Call"
      detail={formatPhone(phone)}
      onPress={() => leaveFor(otherApps.dial(phone).finally(onLeft))}
    />
  );
}

export function EmailRow({ email, onLeft }: RowProps & { email: string }): ReactElement {
  const { otherApps } = useDevice();
  return (
    <ListRow
      icon={Mail}
      title="Email"
      detail={email}
      onPress={() => leaveFor(otherApps.email(email).finally(onLeft))}
    />
  );
}
