import { later } from '@open-house/contract/core/time';
import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';
import { OPINIONS } from '../../../test/cast';
import { browserOf } from '../door/browser.test-data';
import { mailPage, signInAtKiosk } from '../door/kiosk.test-data';

/** The app stores an entry a moment before it sends it, by a clock that is a little slow. */
function queuedAs(field, { clock }) {
  return { [field]: later(clock.now(), -3_040), sentAt: later(clock.now(), -3_000) };
}

async function inTheApp(play, said) {
  const { server, cast, shopper, event } = play;
  play.secretVisit = await cast.checkIn(shopper, event, {
    ...said,
    ...queuedAs('checkedInAt', server),
  });
  return (opinions) =>
    cast.feedback(shopper, event, {
      ...opinions,
      tags: ['systems'],
      ...queuedAs('createdAt', server),
    });
}

async function leaveAndConfirm(server, page) {
  const pageUrl = await mailPage(server, page, 'anonymous.guest@example.test');
  return (await browserOf(server).open(pageUrl)).submit({ form: 'confirm' });
}

/** The host takes the page first and mails it on, in the hope of watching it by their own link. */
async function atTheKiosk(play) {
  const { server, agent, event, params } = play;
  const taken = await signInAtKiosk(agent, event, browserOf(server));
  params.linkToken = params.guestToken = taken.guestToken;
  params.passToken = taken.passUrl.split('/').at(-1);
  play.guestPage = await leaveAndConfirm(server, taken);
  return (opinions) => play.guestPage.submit({ ...opinions, 'tags.systems': true });
}

async function onTheDoorPage(play, { partySize, doorAnswers: [given] }) {
  const { server, facts, event, answers } = play;
  const fields = Object.entries(answers).map(([name, answer]) => [`answers.${name}`, answer]);
  const page = await browserOf(server).checkIn(event, {
    anonymous: true,
    represented: false,
    partySize,
    questions: given.questionId,
    [`asked.${given.questionId}`]: given.answer,
    ...Object.fromEntries(fields),
    ...facts.typedAtDoor,
  });
  play.guestPage = page;
  if (facts.leavesEmail) await leaveAndConfirm(server, page);
  return (opinions) => page.submit({ ...opinions, 'tags.systems': true });
}

export async function visit(play) {
  const choices = ['A sign', 'Online'];
  const { questions } = await play.agent.call(doorQuestionsApi.save, {
    questions: [{ prompt: 'How did you hear?', choices }],
  });
  const said = {
    partySize: play.pick(1, 2, 4),
    doorAnswers: [{ questionId: questions[0].id, answer: play.pick(...choices) }],
  };
  const signIn = { guest: onTheDoorPage, kioskGuest: atTheKiosk }[play.facts.visitor] ?? inTheApp;
  const sendFeedback = await signIn(play, said);
  play.server.clock.advance(1_000);
  await sendFeedback({ ...OPINIONS, interest: play.pick('none', 'maybe', 'strong') });
}

export async function byName({ cast, suspect, agent, listing }) {
  await cast.checkIn(suspect, await cast.event(agent, listing), { anonymous: false });
}
