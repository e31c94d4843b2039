import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';

export function FindHomesButton(): ReactElement {
  return <Button label="Find homes" onPress={() => router.navigate('/buyer')} />;
}
