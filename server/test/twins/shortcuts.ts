const REFUSED_UNREAD = [400, 403];

/**
 * What a quick run learns in its first tellings, to spare the later ones: the requests that are
 * refused before any handler runs, and those whose reply only repeats an earlier one.
 */
export function learnShortcuts() {
  const [spared, repeatedOnce, compared] = [new Set(), new Set(), new Set()];
  return {
    spares: (key) => spared.has(key),

    /** Says whether the reply is worth comparing. */
    learnFrom(key, { status, isFile, isRepeat }) {
      // A telling that holds it may yet be paired with a later one.
      if (compared.has(key)) return true;
      if (REFUSED_UNREAD.includes(status) || (isFile && isRepeat)) spared.add(key);
      // Twice, so that everyone reads everything in both tellings of the first secret.
      else if (isRepeat) (repeatedOnce.has(key) ? spared : repeatedOnce).add(key);
      else compared.add(key);
      return compared.has(key);
    },
  };
}

export const NO_SHORTCUTS = { spares: () => false, learnFrom: () => true };
