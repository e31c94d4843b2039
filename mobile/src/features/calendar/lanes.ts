export interface Stretch {
  top: number;
  bottom: number;
}

export type InLane<Item> = Item & { lane: number; lanes: number };

/** Puts things that overlap side by side. Each run of them shares its width equally. */
export function intoLanes<Item extends Stretch>(items: Item[]): InLane<Item>[] {
  const runs: Item[][][] = [];
  for (const item of [...items].sort((a, b) => a.top - b.top)) {
    const isClear = (lane: Item[]): boolean => lane.every(({ bottom }) => bottom <= item.top);
    const run = runs.at(-1);
    if (!run || run.every(isClear)) runs.push([[item]]);
    else if (!run.find(isClear)?.push(item)) run.push([item]);
  }
  return runs.flatMap((run) =>
    run.flatMap((members, lane) => members.map((item) => ({ ...item, lane, lanes: run.length }))),
  );
}
