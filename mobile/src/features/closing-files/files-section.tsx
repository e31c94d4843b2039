import type { Closing } from '@open-house/contract/closings/closing';
import type { ReactElement } from 'react';
import { Section } from '@/ui/layout';
import { FileCard } from './file-card';
import { useClosingFiles } from './use-closing-files';

export function FilesSection({ closing }: { closing: Closing }): ReactElement | null {
  const files = useClosingFiles(closing.id);
  if (files.length === 0) return null;
  return (
    <Section title="Files">
      {files.map((file) => (
        <FileCard
          key={file.id}
          closingId={closing.id}
          file={file}
          stepTitle={closing.milestones.find(({ id }) => id === file.milestoneId)?.title}
        />
      ))}
    </Section>
  );
}
