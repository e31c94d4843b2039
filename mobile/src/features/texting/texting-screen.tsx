import { countOf, dotted } from '@open-house/contract/core/words';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { TEMPLATES, type TemplateKind } from '@open-house/contract/texting/message';
import type { UnfinishedRun } from '@open-house/contract/texting/run';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { ListingPicker } from '@/features/listings/listing-picker';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedItems } from '@/ui/paged-items';
import { LoadedScreen, Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { TextForm } from './text-form';

const describeRun = ({ kind, waiting }: UnfinishedRun): string =>
  dotted(TEMPLATES[kind], `${countOf(waiting, 'person', 'people')} left`);

function ResumeButton({ id }: UnfinishedRun): ReactElement {
  return (
    <Button kind="secondary" compact label="Resume" onPress={() => router.push(`/texting/${id}`)} />
  );
}

function SubjectTexts({ title, subjectId }: { title: string; subjectId: string }): ReactElement {
  const { template } = useLocalSearchParams<{ template?: TemplateKind }>();
  const query = useRead(textingApi.subject, { subjectId, template });
  const runs = usePagedRead(textingApi.unfinished, {}).data?.pages[0]?.items ?? [];
  return (
    <LoadedScreen title={title} wide query={query}>
      {(subject) => (
        <TextForm title={title} subjectId={subjectId} subject={subject}>
          {runs
            .filter(({ listing }) => listing.id === subject.listing.id)
            .map((run) => (
              <Card key={run.id} flush>
                <ListRow
                  title="Unfinished texts"
                  detail={describeRun(run)}
                  trailing={<ResumeButton {...run} />}
                />
              </Card>
            ))}
        </TextForm>
      )}
    </LoadedScreen>
  );
}

function ResumeOrStart({ title }: { title: string }): ReactElement {
  const runs = usePagedRead(textingApi.unfinished, {});
  const isWide = useIsWide();
  const [isStarting, setStarting] = useState(false);
  if (isStarting || runs.data?.pages[0]?.items.length === 0) {
    return (
      <ListingPicker
        may="host"
        title={title}
        prompt="Which home are the texts about?"
        onPick={({ id }) => router.setParams({ listingId: id })}
      />
    );
  }
  return (
    <LoadedScreen title={title} query={runs}>
      {() => (
        <Screen
          title={title}
          footer={<Button label="New text" onPress={() => setStarting(true)} />}
        >
          <Section title="Pick up where you left off">
            <PagedItems
              query={runs}
              renderItem={(run) => (
                <Card>
                  <HomeHeading
                    home={run.listing}
                    detail={describeRun(run)}
                    trailing={isWide && <ResumeButton {...run} />}
                  />
                  {!isWide && <ResumeButton {...run} />}
                </Card>
              )}
            />
          </Section>
        </Screen>
      )}
    </LoadedScreen>
  );
}

export function TextingScreen({ title }: { title: string }): ReactElement {
  const { listingId, eventId, offerAlertId } = useLocalSearchParams<{
    listingId?: string;
    eventId?: string;
    offerAlertId?: string;
  }>();
  const subjectId = offerAlertId || eventId || listingId;
  return (
    <VerifiedOnly title={title}>
      {subjectId ? (
        <SubjectTexts key={subjectId} title={title} subjectId={subjectId} />
      ) : (
        <ResumeOrStart title={title} />
      )}
    </VerifiedOnly>
  );
}
