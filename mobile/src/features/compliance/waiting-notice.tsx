import { countOf } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useWaitingCopies } from './use-waiting-copies';

export function WaitingNotice({ listingId }: { listingId: string }): ReactElement | null {
  const waiting = useWaitingCopies(listingId);
  const [first] = waiting;
  if (!first) return null;
  return (
    <Notice
      tone="warning"
      icon={FileText}
      title={`${countOf(waiting.length, 'document')} to acknowledge`}
      text={waiting.length > 1 ? `First: ${first.title}` : first.title}
      action={
        <Button
          compact
          label="Read now"
          onPress={() => router.push(`/disclosures/documents/${first.documentId}`)}
        />
      }
    />
  );
}
