import { answerInput, MAX_ANSWER_CHARACTERS } from '@open-house/contract/concerns/concern';
import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { TAG_LABELS, type FeedbackTag } from '@open-house/contract/feedback/tags';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { Activity } from '@open-house/contract/reports/report';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { HeldBack } from './held-back';

function AnswerButton({ listingId, tag }: { listingId: string; tag: FeedbackTag }): ReactElement {
  const answer = useWrite(concernsApi.answer);
  return (
    <FormButton
      icon={Reply}
      label={`Answer on ${TAG_LABELS[tag].toLowerCase()}`}
      title={TAG_LABELS[tag]}
      submitLabel="Send the answer"
      schema={answerInput}
      defaults={{ tag }}
      onSubmit={async (values) => {
        await answer({ ...values, listingId });
        toast.success('Your answer is on its way.');
      }}
    >
      {(form) => (
        <>
          <Text color="muted">
            Everyone who raised this hears, through their agent if they have one, and can book a
            second look. You can answer once, and it can't be changed.
          </Text>
          <TextField
            form={form}
            name="text"
            kind="paragraph"
            label="Your answer"
            hint={`Up to ${MAX_ANSWER_CHARACTERS} characters. Promise only what the seller has agreed to.`}
          />
        </>
      )}
    </FormButton>
  );
}

/** The ranking with each answer under its tag, and for an agent a way to give one. */
export function AnsweredConcerns({
  listing,
  summary,
}: Pick<Activity, 'listing' | 'summary'>): ReactElement {
  const listingId = listing.id;
  const mayAnswer = useUser().role === 'agent' && isOnMarket(listing.status);
  const answers = useRead(concernsApi.answers, { listingId }).data?.answers;

  function answerTo(tag: FeedbackTag): ReactNode {
    const given = answers?.find((answer) => answer.tag === tag);
    if (given) return <Notice tone="positive" icon={Reply} title="Answered" text={given.text} />;
    if (!answers || !mayAnswer) return null;
    return (
      <Row>
        <AnswerButton listingId={listingId} tag={tag} />
      </Row>
    );
  }

  return <HeldBack summary={summary} below={answerTo} />;
}
