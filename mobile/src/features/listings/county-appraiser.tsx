import { COUNTY_APPRAISER } from '@open-house/contract/listings/past-taxes';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { Text } from '@/ui/text';

export function CountyAppraiser(): ReactElement {
  const { otherApps } = useDevice();
  const { title, explanation, label, url } = COUNTY_APPRAISER;
  return (
    <Section title={title}>
      <Text color="muted">{explanation}</Text>
      <Button
        kind="secondary"
        icon={ExternalLink}
        label={label}
        onPress={() => leaveFor(otherApps.browse(url))}
      />
    </Section>
  );
}
