import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { reply } from '../core/reply';
import { answerInput, concernAnswer, heardAnswer } from './concern';

const topics = ['visits'] as const;

export const concernsApi = defineEndpoints({
  answers: {
    method: 'GET',
    path: '/listings/:listingId/concern-answers',
    summary: "What a home's agents have said about the things that held visitors back",
    access: 'listingSide',
    output: object({ answers: reply.list(concernAnswer) }),
    topics,
  },
  answer: {
    method: 'POST',
    path: '/listings/:listingId/concern-answers',
    summary: 'Answer one feedback tag, once. Everyone who raised it hears.',
    access: 'listingAgent',
    input: answerInput,
    topics,
  },
  heard: {
    method: 'GET',
    path: '/listings/:listingId/my-concern-answers',
    summary: 'The answers to what held you back, or your clients',
    access: 'consumerOrVerifiedAgent',
    output: object({ answers: reply.list(heardAnswer) }),
    topics: [...topics, 'notifications'],
  },
});
