import { gzipSync } from 'node:zlib';
import { brandsApi } from '@open-house/contract/brands/endpoints';
import { INVALID } from '@open-house/contract/core/errors';
import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';
import { doorApi } from '@open-house/contract/door/endpoints';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { randomCode } from '../../access/codes';
import { uploadPicture } from '../brands/picture.test-data';
import { ANONYMOUSLY, browserOf, BY_NAME } from '../door/browser.test-data';

const { server, cast } = useTestServer();

const SOURCE = { prompt: 'How did you hear?', choices: ['A sign', 'Online'] };
const WISH = { prompt: 'What do you need most?' };
const RENTS = { prompt: 'Do you rent?', choices: ['Yes', 'No'], required: true };
const WORDED = [
  { question: SOURCE.prompt, answer: 'Online' },
  { question: WISH.prompt, answer: 'A yard' },
  { question: RENTS.prompt, answer: 'Yes' },
];

let agent, listing, seller, event, questions, doorAnswers, fields;
beforeEach(async () => {
  ({ agent, listing, seller, event } = await cast.openHouse());
  questions = await ask([SOURCE, WISH, RENTS]);
  doorAnswers = questions.map(({ id }, at) => ({ questionId: id, answer: WORDED[at].answer }));
  fields = {
    questions: questions.map(({ id }) => id).join(' '),
    ...Object.fromEntries(
      doorAnswers.map(({ questionId, answer }) => [`asked.${questionId}`, answer]),
    ),
  };
});

const ask = async (asked) =>
  (await agent.call(doorQuestionsApi.save, { questions: asked })).questions;
const answersSeenBy = async ({ call }) =>
  (await call(visitsApi.attendees, { eventId: event.id })).items.map((each) => each.doorAnswers);

async function comeInEveryWay(anonymous) {
  await cast.checkIn(await cast.buyer(), event, { anonymous, doorAnswers });
  await cast.addGuest(agent, event, { anonymous, guestName: 'Gus Guest', doorAnswers });
  await browserOf(server).checkIn(event, { ...(anonymous ? ANONYMOUSLY : BY_NAME), ...fields });
}

test('every way in is asked the same, and only agents read the answers', async () => {
  const atDoor = { eventId: event.id };
  expect((await agent.call(doorApi.welcome, atDoor)).form.questions).toEqual(questions);
  expect((await (await cast.buyer()).call(visitsApi.doorstep, atDoor)).form.questions).toEqual(
    questions,
  );
  await comeInEveryWay(false);
  expect(await answersSeenBy(agent)).toEqual([WORDED, WORDED, WORDED]);
  expect(await answersSeenBy(seller)).toEqual([[], [], []]);
});

test('an anonymous visit keeps only a fixed answer to an optional question, and needs none', async () => {
  await comeInEveryWay(true);
  server.clock.advance(60_000);
  await cast.addGuest(agent, event, { doorAnswers: [{ ...doorAnswers[0], answer: 'I am Gus' }] });
  await browserOf(server).checkIn(event, { ...ANONYMOUSLY, questions: fields.questions });
  expect(await answersSeenBy(agent)).toEqual([[], [], [WORDED[0]], [WORDED[0]], [WORDED[0]]]);
});

test('a late sign-in keeps the words that it was asked, whatever has changed since', async () => {
  const [kept, reworded] = await ask([WISH, { ...RENTS, prompt: 'Do you own?' }]);
  expect(kept.id).toBe(questions[1].id);
  expect(reworded.id).not.toBe(questions[2].id);
  await comeInEveryWay(false);
  expect(await answersSeenBy(agent)).toEqual([WORDED, WORDED, WORDED]);
});

test('a required question stops only a form that showed it, and only while it is asked', async () => {
  const unanswered = { ...BY_NAME, questions: fields.questions };
  const refused = await browserOf(server).checkIn(event, unanswered);
  expect(refused.html).toMatch(new RegExp(`id="asked.${questions[2].id}-note"[^>]*>Choose one`));
  await browserOf(server).checkIn(event, BY_NAME);
  await cast.addGuest(agent, event, { guestName: 'Gus Guest' });
  await ask([]);
  await refused.submit(unanswered);
  expect(await answersSeenBy(agent)).toHaveLength(3);
});

test("a co-agent's door asks their own, and an outside stand-in's the lead agent's", async () => {
  const atDoor = { eventId: event.id };
  const asked = async () => (await agent.call(doorApi.welcome, atDoor)).form.questions;
  await agent.call(hostingApi.handOver, { ...atDoor, agentCode: (await cast.agent()).agentCode });
  expect(await asked()).toEqual(questions);
  await agent.call(eventsApi.pickHost, {
    ...atDoor,
    hostId: (await cast.coAgent(agent, listing)).id,
  });
  expect(await asked()).toEqual([]);
});

test('a name can be offered first, with anonymous beside it and the questions untouched', async () => {
  expect(await agent.call(doorQuestionsApi.save, { namedFirst: true })).toEqual({
    namedFirst: true,
    questions,
  });
  expect((await browserOf(server).open(event.checkInUrl)).html).toMatch(
    /name="anonymous" value="false" checked.*name="anonymous" value="true"\/>/,
  );
});

test.each([
  ['a sixth question', Array(6).fill(WISH)],
  ['a single choice', [{ ...SOURCE, choices: ['Yes'] }]],
  ['a repeated choice', [{ ...SOURCE, choices: ['Yes', ' Yes'] }]],
])('%s is refused', async (_, asked) => {
  await expect(ask(asked)).rejects.toMatchObject({ code: INVALID.code });
});

test('with a whole brand and the five longest questions, the door page is within 14 kB and has no script', async () => {
  const picture = await uploadPicture(agent);
  await agent.call(brandsApi.save, { color: '#1B3A6B', logoId: picture, photoId: picture });
  const longest = () => ({
    prompt: `<script>${randomCode(112)}`,
    choices: Array.from({ length: 8 }, () => randomCode(40)),
  });
  const asked = await ask(Array.from({ length: 5 }, longest));
  const { html } = await browserOf(server).open(event.checkInUrl);
  for (const part of ['#1B3A6B', picture, asked[4].choices[7]]) expect(html).toContain(part);
  expect(html).not.toContain('<script');
  expect(gzipSync(html).length).toBeLessThan(14_000);
});
