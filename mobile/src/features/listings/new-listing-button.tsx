import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';

export function NewListingButton(): ReactElement {
  return <Button icon={Plus} label="New listing" onPress={() => router.push('/listings/new')} />;
}
