import { FEATURES, paramsOf } from '../world';
import { changed, without } from './facts';
import { secretsOf } from './shares';
import { isRefused } from './town';

// A notice stays with whoever was entitled to it when it was sent.
const READS = FEATURES.flatMap(({ endpoints }) => endpoints).filter(
  ({ method, download, path }) => method === 'GET' && !download && path !== '/notifications',
);
const READS_AFTER_A_LOSS = 8;

async function tryToRead({ pick, as }, userId, { params }) {
  const fitting = READS.filter(({ path }) => paramsOf(path).every((name) => params[name]));
  const direct = fitting.filter(({ path }) => paramsOf(path).length > 0);
  const read = pick(pick([fitting, direct].filter((reads) => reads.length > 0)));
  const args = Object.fromEntries(paramsOf(read.path).map((name) => [name, params[name]]));
  await as(userId)(read, args).catch((error) => isRefused(error) || Promise.reject(error));
}

/** An outsider tries to read some secret, and whoever has just lost one tries harder. */
export async function findLeaks(town) {
  const { pick, before } = town;
  const secrets = secretsOf(town);
  const readersBefore = new Map(
    secretsOf({ ...town, rows: before }).map(({ text, readers }) => [text, readers]),
  );
  const everyone = town.everyone();
  const attempts = secrets.flatMap((secret) =>
    without(everyone, secret.readers).map((userId) => [userId, secret]),
  );
  const losses = attempts.filter(([userId, { text }]) => readersBefore.get(text)?.includes(userId));
  if (attempts.length > 0) await tryToRead(town, ...pick(attempts));
  for (let read = 0; losses.length > 0 && read < READS_AFTER_A_LOSS; read++)
    await tryToRead(town, ...pick(losses));

  const notices = changed(town, 'notifications').flatMap(({ was, userId, type, title, body }) =>
    was ? [] : { userId, request: `${town.nameOf(userId)}'s ${type}`, text: title + body },
  );
  return [...town.replies.splice(0), ...notices].flatMap((reply) =>
    secrets
      .filter(({ text, readers }) => reply.text.includes(text) && !readers.includes(reply.userId))
      .map(({ text }) => `"${text}" in ${reply.request}`),
  );
}
