import { typed } from '@open-house/contract/core/fields';
import { questionInput, type QuestionInput } from '@open-house/contract/door-questions/endpoints';
import type { ReactElement } from 'react';
import type { ValidationError } from 'yup';
import { Button } from '@/ui/button';
import { CheckboxField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

const linesOf = (text?: string | null): string[] =>
  (text ?? '').split('\n').flatMap((line) => line.trim() || []);

const typedQuestion = questionInput.omit(['choices']).shape({
  choices: typed().test('choices', (text, { createError }) =>
    questionInput.validateAt('choices', { choices: linesOf(text) }).then(
      () => true,
      ({ message }: ValidationError) => createError({ message }),
    ),
  ),
});

interface QuestionSheetProps {
  /** Absent for a new one. */
  question?: QuestionInput;
  /** With none, the question is removed. */
  onSave: (question?: QuestionInput) => Promise<void>;
  onClose: () => void;
}

export function QuestionSheet({ question, onSave, onClose }: QuestionSheetProps): ReactElement {
  const form = useForm({
    schema: typedQuestion,
    defaults: { ...question, choices: question?.choices.join('\n') },
    onSubmit: ({ choices, ...typedIn }) => onSave({ ...typedIn, choices: linesOf(choices) }),
  });
  const remove = question && (
    <Button grow kind="secondary" label="Remove" onPress={() => onSave()} />
  );
  return (
    <Sheet
      title={question ? 'Edit question' : 'New question'}
      onClose={onClose}
      footer={<Submit form={form} label="Save question" beside={remove} />}
    >
      <TextField
        form={form}
        name="prompt"
        label="Question"
        hint="Fair housing: ask nothing about children, race, religion, origin, sex, age, disability or source of income."
      />
      <TextField
        form={form}
        name="choices"
        kind="paragraph"
        label="Choices"
        hint="One on each line. Leave it empty for a typed answer."
      />
      <CheckboxField form={form} name="required" label="Named visitors must answer" />
    </Sheet>
  );
}
