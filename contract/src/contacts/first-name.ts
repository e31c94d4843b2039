const TITLE = /^(mr|mrs|ms|mx|miss|dr|prof|rev)\.?$/i;
const GROUP = /^the\s|\s(family|household|team|group|trust|realty|llc|llp|inc|corp)\.?$/i;

/** A contact who came with no name is filed under their number or their email. */
const standsInForName = (name: string): boolean => !/\p{L}/u.test(name) || name.includes('@');

const capitalized = (name: string): string =>
  name.replace(/^./u, (initial) => initial.toUpperCase());

const hasNoFirstName = (name: string): boolean => standsInForName(name) || GROUP.test(name);

/** "Dr. Ana Ruiz" and "Ruiz, Ana" give "Ana". "Dr. Ruiz" stays whole. */
export function firstNameOf(name: string): string {
  if (hasNoFirstName(name)) return name;
  const words = name.split(/\s+/).filter((word) => !TITLE.test(word) && !/^(&|and)$/i.test(word));
  const [first, second] = words;
  if (!first || !second) return capitalized(name);
  return capitalized(first.endsWith(',') ? second : first);
}

/** What follows "Hi". */
export const greetingFor = (name: string): string =>
  hasNoFirstName(name) ? 'there' : firstNameOf(name);
