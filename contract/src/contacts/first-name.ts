const TITLE = /^(mr|mrs|ms|mx|miss|dr|prof|rev)\.?$/i;

/** A contact who came with no name is filed under their number or their email. */
export const standsInForName = (name: string): boolean =>
  !/\p{L}/u.test(name) || name.includes('@');

const capitalized = (name: string): string =>
  name.replace(/^./u, (initial) => initial.toUpperCase());

/** "Dr. Ana Ruiz" and "Ruiz, Ana" give "Ana". "Dr. Ruiz" stays whole. */
export function firstNameOf(name: string): string {
  if (standsInForName(name)) return name;
  const words = name.split(/\s+/).filter((word) => !TITLE.test(word) && !/^(&|and)$/i.test(word));
  const [first, second] = words;
  if (!first || !second) return capitalized(name);
  return capitalized(first.endsWith(',') ? second : first);
}
