import { dotted } from '@open-house/contract/core/words';
import {
  isAskedAnonymously,
  MOST_DOOR_QUESTIONS,
  type DoorForm,
} from '@open-house/contract/door-questions/door-question';
import {
  doorQuestionsApi,
  type QuestionInput,
} from '@open-house/contract/door-questions/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { SavedSwitch } from '@/ui/saved-switch';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { QuestionSheet } from './question-sheet';

const TITLE = 'Sign-in questions';

const IDEAS: QuestionInput[] = [
  {
    prompt: 'How did you hear about this open house?',
    choices: ['A sign', 'Online', 'An agent', 'A friend'],
    required: false,
  },
  { prompt: 'Do you rent or own now?', choices: ['Rent', 'Own'], required: false },
  { prompt: 'What matters most in your next home?', choices: [], required: false },
];

const describeAnswer = ({ choices, required }: QuestionInput): string =>
  dotted(choices.join(', ') || 'Typed answer', required && 'Required');

function Questions({ namedFirst, questions }: DoorForm): ReactElement {
  const save = useWrite(doorQuestionsApi.save);
  // One past the last question stands for a new one.
  const [editedAt, setEditedAt] = useState<number>();
  const hasRoom = questions.length < MOST_DOOR_QUESTIONS;
  const ideas = IDEAS.filter(
    (idea) => hasRoom && !questions.some(({ prompt }) => prompt === idea.prompt),
  );

  async function putAt(index: number, question?: QuestionInput): Promise<void> {
    const changed: QuestionInput[] = [...questions];
    changed.splice(index, 1, ...(question ? [question] : []));
    await save({ questions: changed });
    setEditedAt(undefined);
  }

  return (
    <Screen
      title={TITLE}
      footer={
        hasRoom && (
          <Button
            icon={Plus}
            label="Add a question"
            onPress={() => setEditedAt(questions.length)}
          />
        )
      }
    >
      <Card>
        <SavedSwitch
          label="Offer “With my name” first"
          hint="Signing in anonymously is always one tap away."
          isOn={namedFirst}
          save={(isOn) => save({ namedFirst: isOn })}
        />
      </Card>
      <Section title="Your questions">
        <Text size="small" color="muted">
          Up to {MOST_DOOR_QUESTIONS}, at every door that you host. Anonymous visitors get only the
          optional ones with choices. Sellers never see the answers.
        </Text>
        {questions.length > 0 && (
          <RowGroup>
            {questions.map((question, index) => (
              <ListRow
                key={question.id}
                title={question.prompt}
                detail={describeAnswer(question)}
                badge={
                  isAskedAnonymously(question) ? undefined : <Badge label="Named visitors only" />
                }
                onPress={() => setEditedAt(index)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {ideas.length > 0 && (
        <Section title="Ideas">
          <RowGroup>
            {ideas.map((idea) => (
              <ListRow
                key={idea.prompt}
                title={idea.prompt}
                detail={describeAnswer(idea)}
                trailing={
                  <IconButton
                    icon={Plus}
                    color="action"
                    label={`Add “${idea.prompt}”`}
                    onPress={() => putAt(questions.length, idea)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {editedAt !== undefined && (
        <QuestionSheet
          question={questions[editedAt]}
          onSave={(question) => putAt(editedAt, question)}
          onClose={() => setEditedAt(undefined)}
        />
      )}
    </Screen>
  );
}

function OwnQuestions(): ReactElement {
  return (
    <LoadedScreen title={TITLE} query={useRead(doorQuestionsApi.mine, {})}>
      {(form) => <Questions {...form} />}
    </LoadedScreen>
  );
}

export function DoorQuestionsScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <OwnQuestions />
    </VerifiedOnly>
  );
}
