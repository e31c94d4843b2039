import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';

export function ShareNameButton({ threadId }: { threadId: string }): ReactElement {
  return (
    <Button
      compact
      label="Share my name"
      onPress={() => router.push(`/threads/${threadId}/share-name`)}
    />
  );
}
