import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';

export function ImHereButton({ eventId, grow }: { eventId: string; grow?: boolean }): ReactElement {
  return (
    <Button
      compact
      grow={grow}
      icon={MapPin}
      label="I'm here"
      onPress={() => router.push(`/check-in?eventId=${eventId}`)}
    />
  );
}
