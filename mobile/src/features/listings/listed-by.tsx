import { formatPhone } from '@open-house/contract/core/phone';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Section } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';

export function ListedBy({ agent }: Pick<ListingDetail, 'agent'>): ReactElement | null {
  const { otherApps } = useDevice();
  if (!agent) return null;
  const { name, brokerage, phone, photoId } = agent;
  return (
    <Section title="Listed by">
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} photoId={photoId} size={52} />}
          title={name}
          detail={`${brokerage}\n${formatPhone(phone)}`}
          trailing={
            <IconButton
              label={`Call ${name}`}
              icon={Phone}
              color="action"
              onPress={() => leaveFor(otherApps.dial(phone))}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
