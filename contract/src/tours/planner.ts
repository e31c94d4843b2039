import { MINUTE, type Instant } from '../core/time';
import type { Span } from '../events/span';
import { driveMinutes, type Spot } from './drives';

/** A set of stops is the bits of one integer. */
export const MAX_STOPS = 30;
export const EXACT_UP_TO = 8;
/** Past that, only this many of the partial routes of each length are carried on. */
const BEAM_WIDTH = 200;
const START_STEP = 5 * MINUTE;

export interface WantedStop {
  id: string;
  home: Spot;
  minutes: number;
  /** The whole visit must lie within one of these. */
  open: readonly Span[];
  /** It keeps this time, whatever else happens. */
  fixed?: Span | null;
}

export interface Outing {
  start: Instant;
  /** With none, the tour starts at its first home. */
  origin: Spot | null;
  stops: readonly WantedStop[];
}

/** By stop, in the order of the visits. A stop that cannot fit is missing. */
export type Timetable = Map<string, Span>;

type Interval = [start: number, end: number];

interface Node {
  id: string;
  index: number;
  length: number;
  open: Interval[];
  fixed: Interval | null;
  fromOrigin: number;
  /** To each node, by its index. */
  drives: number[];
}

interface Route {
  visited: number;
  driven: number;
  /** When its last visit starts and ends. */
  time: Interval;
  freeAt: number;
  last?: Node;
  before?: Route;
}

export const roundUpStart = (time: number): number => Math.ceil(time / START_STEP) * START_STEP;

const toInterval = ({ start, end }: Span): Interval => [Date.parse(start), Date.parse(end)];

function toNodes({ origin, stops }: Outing): Node[] {
  const possible = stops.filter(({ fixed, open }) => fixed ?? open.length > 0);
  return possible.map(({ id, home, minutes, open, fixed }, index) => ({
    id,
    index,
    length: minutes * MINUTE,
    open: open.map(toInterval).sort(([a], [b]) => a - b),
    fixed: fixed ? toInterval(fixed) : null,
    fromOrigin: origin ? driveMinutes(origin, home) * MINUTE : 0,
    drives: possible.map((other) => driveMinutes(home, other.home) * MINUTE),
  }));
}

const driveTo = (to: Node, from?: Node): number => from?.drives[to.index] ?? to.fromOrigin;

function earliestVisit({ open, length }: Node, arrival: number): Interval | undefined {
  for (const [opens, closes] of open) {
    const start = roundUpStart(Math.max(arrival, opens));
    if (start + length <= closes) return [start, start + length];
  }
  return undefined;
}

/** Fixed stops come in the order of their times, and no other may make the tour late for one. */
function extend(route: Route, nodes: Node[], fixedInOrder: Node[]): Route[] {
  const isLeft = ({ index }: Node): boolean => !(route.visited & (1 << index));
  const due = fixedInOrder.find(isLeft);

  function timeAt(node: Node): Interval | null | undefined {
    if (node.fixed) return node === due ? node.fixed : null;
    const time = earliestVisit(node, route.freeAt + driveTo(node, route.last));
    return time && due?.fixed && time[1] + driveTo(due, node) > due.fixed[0] ? null : time;
  }

  return nodes.filter(isLeft).flatMap((node) => {
    const time = timeAt(node);
    if (!time) return [];
    return {
      visited: route.visited | (1 << node.index),
      driven: route.driven + driveTo(node, route.last),
      time,
      freeAt: Math.max(route.freeAt, time[1]),
      last: node,
      before: route,
    };
  });
}

/** Best first. Of two routes through the same stops to the same door, one that wins on nothing goes. */
function keepPromising(routes: Route[]): Route[] {
  const leastDriven = new Map<number, number>();
  return routes
    .sort((a, b) => a.freeAt - b.freeAt || a.driven - b.driven)
    .filter(({ visited, last, driven }) => {
      const state = visited * MAX_STOPS + (last?.index ?? 0);
      if (driven >= (leastDriven.get(state) ?? Infinity)) return false;
      leastDriven.set(state, driven);
      return true;
    });
}

function visitsOf(route?: Route): [string, Span][] {
  if (!route?.last) return [];
  const [start, end] = route.time;
  const span = { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  return [...visitsOf(route.before), [route.last.id, span]];
}

/**
 * The best plan sees the most homes, then ends the soonest, then drives the least. Routes grow by
 * one stop at a time, so the longest that can be made are the last ones left.
 */
export function planTour(outing: Outing): Timetable {
  const nodes = toNodes(outing);
  const fixedInOrder = nodes
    .filter(({ fixed }) => fixed)
    .sort((a, b) => (a.fixed?.[0] ?? 0) - (b.fixed?.[0] ?? 0));
  const width = nodes.length > EXACT_UP_TO ? BEAM_WIDTH : Infinity;
  const start = Date.parse(outing.start);
  let routes: Route[] = [{ visited: 0, driven: 0, time: [start, start], freeAt: start }];
  for (;;) {
    const longer = routes.flatMap((route) => extend(route, nodes, fixedInOrder));
    if (longer.length === 0) return new Map(visitsOf(routes[0]));
    routes = keepPromising(longer).slice(0, width);
  }
}

/** The parts of these times that lie within the bounds. */
export function clipSpans(spans: readonly Span[], bounds: Span): Span[] {
  return spans
    .map(({ start, end }) => ({
      start: start > bounds.start ? start : bounds.start,
      end: end < bounds.end ? end : bounds.end,
    }))
    .filter(({ start, end }) => start < end);
}
