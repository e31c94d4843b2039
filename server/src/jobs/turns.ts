/** So that a slice that hangs, on a lock or a dead connection, stops no other. */
export const LONGEST_TURN_MS = 250;

let lastTurn = Promise.resolve();

/**
 * Runs one slice of heavy work at a time, since several at once take the cores from searches.
 * Call it outside a transaction, so that no lock is held while it waits.
 */
export function takeTurn<T>(slice: () => Promise<T> | T): Promise<T> {
  const result = lastTurn.then(slice);
  lastTurn = lastTurn.then(
    () =>
      new Promise((endTurn) => {
        setTimeout(endTurn, LONGEST_TURN_MS);
        void Promise.allSettled([result]).then(() => endTurn());
      }),
  );
  return result;
}
