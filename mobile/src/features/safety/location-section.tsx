import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { BackgroundLocationToggle } from './background-location-toggle';

/** Asks for the permission here, in calm, because firing never stops to ask. */
export function LocationSection(): ReactElement {
  const { location, tracking } = useDevice();
  const { data: isPermitted, refetch } = useQuery({
    queryKey: ['location-permission'],
    queryFn: () => tracking.isPermitted(),
  });

  async function allow(): Promise<void> {
    if ((await location.current()) === 'denied')
      toast.error("Location access is off. Allow it in this device's settings.");
    await refetch();
  }

  return (
    <Section title="Location">
      {isPermitted === false && (
        <Notice
          icon={MapPin}
          text="Without location access, an alert shows where the property is, not where you are."
          action={<Button kind="secondary" compact label="Allow location" onPress={allow} />}
        />
      )}
      <Card>
        <BackgroundLocationToggle />
      </Card>
    </Section>
  );
}
