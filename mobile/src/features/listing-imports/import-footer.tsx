import { countOf } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { LiveText } from '@/ui/live-text';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { space } from '@/ui/theme';
import type { Importer, Work } from './use-import';

function Progress({ step, sent, saved }: Work & { saved: number }): ReactElement {
  const onServer = {
    preview: { label: 'Reading the file', share: 1 },
    run: { label: 'Saving the listings', share: saved },
  };
  const progress = sent < 1 ? { label: 'Sending the file', share: sent } : onServer[step];
  return (
    <Column gap={2} justify="center" style={{ width: '100%', minHeight: space(13) }}>
      <LiveText size="small" bold>
        {`${progress.label}…`}
      </LiveText>
      <ProgressBar {...progress} />
    </Column>
  );
}

function NextAction({
  preview,
  outcome,
  failure,
  chooseFile,
  choose,
  run,
}: Importer): ReactElement {
  if (outcome) {
    return (
      <>
        <Button label="See your listings" onPress={() => router.dismissTo('/agent/listings')} />
        <Button kind="quiet" label="Import another file" onPress={chooseFile} />
      </>
    );
  }
  if (!preview) return <Button label="Choose a file" onPress={chooseFile} />;
  // The preview on screen is of earlier choices, so it cannot be confirmed.
  if (failure?.step === 'preview') return <Button label="Try again" onPress={() => choose({})} />;
  const count = preview.created + preview.updated;
  const label = count > 0 ? `Import ${countOf(count, 'listing')}` : 'Nothing to import';
  return <Button label={label} disabled={count === 0} onPress={run} />;
}

export function ImportFooter(importer: Importer): ReactElement {
  const { work, saved, failure } = importer;
  if (work) return <Progress {...work} saved={saved} />;
  return (
    <>
      {failure && <Notice tone="danger" text={failure.message} />}
      <NextAction {...importer} />
    </>
  );
}
