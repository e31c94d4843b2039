import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { COUNTY_APPRAISER } from '@open-house/contract/listings/past-taxes';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { Text } from '@/ui/text';

export function CountyAppraiser({ appraisers }: Pick<ListingDetail, 'appraisers'>): ReactElement {
  const { otherApps } = useDevice();
  const { title, explanation } = COUNTY_APPRAISER;
  return (
    <Section title={title}>
      <Text color="muted">{explanation}</Text>
      {appraisers.map(({ label, url }) => (
        <Button
          key={label}
          kind="secondary"
          icon={ExternalLink}
          label={label}
          onPress={() => leaveFor(otherApps.browse(url))}
        />
      ))}
    </Section>
  );
}
