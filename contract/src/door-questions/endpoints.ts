import { array, object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { CHOOSE_ONE, REQUIRED, text, yesNo } from '../core/fields';
import { doorForm, MOST_DOOR_QUESTIONS } from './door-question';

const MOST_CHOICES = 8;

export const questionInput = object({
  prompt: text(120).required(REQUIRED),
  choices: array(text(40).required(REQUIRED))
    .default([])
    .max(MOST_CHOICES, `Give at most ${MOST_CHOICES} choices.`)
    .test('several', 'Give at least two choices.', (choices) => choices?.length !== 1)
    .test(
      'distinct',
      'Give each choice once.',
      (choices) => new Set(choices).size === choices?.length,
    ),
  required: yesNo.nonNullable(CHOOSE_ONE).default(false),
});
export type QuestionInput = InferType<typeof questionInput>;

export const doorQuestionsApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/door-form',
    summary: 'What your visitors are asked beyond the usual',
    access: 'verifiedAgent',
    output: doorForm,
    topics: ['accounts'],
  },
  save: {
    method: 'PUT',
    path: '/me/door-form',
    summary: 'Set your questions, or which way to sign in is offered first. A part left out stays.',
    access: 'verifiedAgent',
    input: object({
      namedFirst: yesNo.nonNullable(CHOOSE_ONE),
      questions: array(questionInput.required(REQUIRED)).max(
        MOST_DOOR_QUESTIONS,
        `Ask at most ${MOST_DOOR_QUESTIONS} questions.`,
      ),
    }),
    output: doorForm,
    topics: ['accounts'],
  },
});
