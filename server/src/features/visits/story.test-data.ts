import { later } from '@open-house/contract/core/time';
import { OPINIONS } from '../../../test/cast';
import { browserOf } from '../door/browser.test-data';

/** The app stores an entry a moment before it sends it, by a clock that is a little slow. */
function queuedAs(field, { clock }) {
  return { [field]: later(clock.now(), -3_040), sentAt: later(clock.now(), -3_000) };
}

async function inTheApp({ server, cast, shopper, event }) {
  await cast.checkIn(shopper, event, queuedAs('checkedInAt', server));
  return (opinions) =>
    cast.feedback(shopper, event, { ...opinions, ...queuedAs('createdAt', server) });
}

async function onTheDoorPage(play) {
  const { server, facts, event, answers } = play;
  const fields = Object.entries(answers).map(([name, answer]) => [`answers.${name}`, answer]);
  const page = await browserOf(server).checkIn(event, {
    anonymous: true,
    represented: false,
    ...Object.fromEntries(fields),
    ...facts.typedAtDoor,
  });
  play.guestPath = page.url;
  return page.submit;
}

export async function visit(play) {
  const sendFeedback = await (play.facts.visitor === 'guest' ? onTheDoorPage : inTheApp)(play);
  play.server.clock.advance(1_000);
  await sendFeedback({ ...OPINIONS, interest: play.pick('none', 'maybe', 'strong') });
}

export async function byName({ cast, suspect, agent, listing }) {
  await cast.checkIn(suspect, await cast.event(agent, listing), { anonymous: false });
}
