/**
 * A feature joins by a `simulation.test-data.ts` in its folder, which exports any of:
 * - `commands`: by name, one thing that someone does. It picks what should work, and calls the API.
 * - `weights`: by name, how often a command comes up, if not 2
 * - `invariants`: by the sentence that must always hold, a function that lists what breaks it
 * - `secrets`: lists `{ text, readers, params }`. No reply to anyone else may hold the text, and
 *   they try the reads that take these path parameters.
 * - `setUp`: adds to the town what no row holds, such as a link's address, as each run starts
 *
 * Each function gets the town:
 * - `rows`, `before`: every table and view, now and before the last step, oldest rows first
 * - `now`, `server`, `cast`
 * - `pick(list)`: a seeded choice. In a command, an empty list skips the step.
 * - `as(userId)`: that person's `call`. `as(null)` has no account.
 * - `admit(person)`: lets someone whom the cast has just made take part
 * - `newId()`, `newText(words)`: an id, and a text that nothing else holds
 * - `step`: the last command's `name`, the `callers` who acted in it, and the emails and texts `sent`
 *
 * `browse.ts` opens a page, whose refusals and secrets count like a call's.
 */
const SHARES = Object.entries(
  import.meta.glob('../../src/features/*/simulation.test-data.ts', { eager: true }),
).map(([path, share]) => ({ feature: path.split('/').at(-2), ...share }));

export const COMMANDS = SHARES.flatMap(({ feature, commands = {}, weights = {} }) =>
  Object.entries(commands).map(([name, act]) => ({
    feature,
    name: `${feature}.${name}`,
    weight: weights[name] ?? 2,
    act,
  })),
);

export const INVARIANTS = SHARES.flatMap(({ invariants = {} }) => Object.entries(invariants));

export async function setUpShares(town) {
  for (const { setUp } of SHARES) await setUp?.(town);
}

export function secretsOf(town) {
  const all = SHARES.flatMap(({ secrets }) => secrets?.(town) ?? []);
  const texts = all.map(({ text }) => text);
  // Words that two people have both written cannot be traced to either.
  const traceable = all.filter(
    ({ text }) => text && texts.indexOf(text) === texts.lastIndexOf(text),
  );
  // An empty place, such as an event's with no host, must not let a stranger in.
  return traceable.map((secret) => ({ ...secret, readers: secret.readers.filter(Boolean) }));
}
